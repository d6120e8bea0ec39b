import { PALETTE } from "#rules";

export const colors = { ...PALETTE, scrim: "rgba(15, 23, 42, 0.45)" };

export const gradient = [colors.bright, colors.deep];

/** Text on a tint, for banners and tags. */
export const tones = {
  info: { color: colors.deep, backgroundColor: colors.tint },
  success: { color: colors.success, backgroundColor: colors.successTint },
  caution: { color: colors.cautionText, backgroundColor: colors.cautionTint },
  danger: { color: colors.dangerText, backgroundColor: colors.dangerTint },
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 8, card: 12, sheet: 20, round: 999 };

export const size = {
  touch: 44,
  control: 48,
  tabBar: 60,
  column: 480,
  panel: 420,
  wide: 900,
};

/** How long what has just appeared ignores taps, which are the second half of a double tap. */
export const DOUBLE_TAP_MS = 400;

const font = (fontSize, lineHeight, fontWeight, color) => ({
  fontSize,
  lineHeight,
  fontWeight,
  color,
});

export const type = {
  figure: font(24, 30, "700", colors.slate),
  title: font(22, 28, "600", colors.deep),
  heading: font(17, 22, "600", colors.slate),
  button: font(16, 22, "700", colors.deep),
  strong: font(16, 22, "600", colors.text),
  body: font(16, 22, "400", colors.text),
  label: font(14, 20, "600", colors.slate),
  detail: font(14, 20, "400", colors.muted),
  caption: font(12, 16, "600", colors.muted),
};

export const shadow = {
  card: { boxShadow: "0 2px 8px rgba(37, 99, 235, 0.08)" },
  raised: { boxShadow: "0 3px 12px rgba(30, 41, 59, 0.22)" },
};

/** For text in a row. A browser would let one long word, such as a name, push the row off the screen. */
export const shrinking = { flexShrink: 1, minWidth: 0 };

/** The centred column that holds a screen's cards. */
export const column = { width: "90%", alignSelf: "center" };
