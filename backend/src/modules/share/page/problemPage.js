import { markup } from "../../../utils/markup.js";
import layout from "./layout.js";

const TRY_AGAIN = { href: "", action: "Try again" };
const BUSY = {
  ...TRY_AGAIN,
  title: "Too many requests",
  advice: "Wait a minute, then open the link again.",
};
const FAULT = {
  ...TRY_AGAIN,
  title: "We can't load this right now",
  advice: "The fault is with our server, not your link. Try again in a minute.",
};

const notFound = ({ message, details: { way } }) => ({
  title: message,
  advice: way
    ? "The address may have been cut short, or what was here has been removed."
    : "Check that the whole link was copied, or ask the organizer to send it again.",
  ...(way ?? { href: "/app/", action: "See upcoming rides" }),
});

/** A miss that was refused as one too many has that miss as its `cause`, and reads the same. */
export default function problemPage(failure) {
  const miss = [failure, failure.cause].find((each) => each?.status === 404);
  const { title, advice, href, action } =
    (miss && notFound(miss)) ?? (failure.status === 429 ? BUSY : FAULT);
  const body = markup`<main class="problem${miss && " gone"}">
    <h1>${title}</h1>
    <p>${advice}</p>
    <a class="button" href="${href}">${action}</a>
    </main>`;
  return layout({ look: "problem", title, body });
}
