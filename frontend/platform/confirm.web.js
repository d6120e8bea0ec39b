import { DOUBLE_TAP_MS, colors, radius, size, space } from "@/constants/theme";

function element(tag, style, ...children) {
  const node = document.createElement(tag);
  node.style.cssText = style;
  node.append(...children);
  return node;
}

export function confirm({
  title,
  message = "",
  confirmLabel,
  cancelLabel = "Cancel",
}) {
  const button = (label, answer, color, background) =>
    Object.assign(
      element(
        "button",
        `${BUTTON}; color: ${color}; background: ${background}`,
        label,
      ),
      {
        onclick: () => dialog.close(answer),
      },
    );
  const dialog = element(
    "dialog",
    DIALOG,
    element("h2", `margin: 0; font-size: 17px; color: ${colors.slate}`, title),
    element("p", `margin: ${space.sm}px 0 ${space.lg}px`, message),
    button(cancelLabel, "no", colors.deep, colors.tint),
    button(confirmLabel, "yes", colors.ground, colors.dangerText),
  );
  dialog.setAttribute("role", "alertdialog");
  dialog.setAttribute("aria-label", title);
  document.body.append(dialog);
  dialog.showModal();
  dialog.style.pointerEvents = "none";
  setTimeout(() => (dialog.style.pointerEvents = ""), DOUBLE_TAP_MS);
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === "yes");
    };
  });
}

const FONT = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
const DIALOG = `width: 272px; padding: ${space.xl}px; border: 0; border-radius: ${radius.sheet}px;
  font: 15px/21px ${FONT}; text-align: center; color: ${colors.muted}`;
const BUTTON = `width: 100%; min-height: ${size.control}px; margin-top: ${space.sm}px; border: 0;
  border-radius: ${radius.control}px; font: bold 16px ${FONT}; cursor: pointer`;
