import { MESSAGES } from "#rules";
import { markup } from "../../../utils/markup.js";
import layout from "./layout.js";

const TRY_AGAIN = { href: "", action: "Try again" };
const PROBLEMS = {
  404: {
    title: MESSAGES.rideNotFound,
    advice:
      "Check that the whole link was copied, or ask the organizer to send it again.",
    href: "/app/",
    action: "See upcoming rides",
  },
  429: {
    ...TRY_AGAIN,
    title: "Too many requests",
    advice: "Wait a few minutes, then open the link again.",
  },
  503: {
    ...TRY_AGAIN,
    title: "We can't load this ride right now",
    advice:
      "The fault is with our server, not your link. Try again in a minute.",
  },
};

export default function problemPage(status) {
  const { title, advice, href, action } = PROBLEMS[status] ?? PROBLEMS[503];
  const body = markup`<main class="problem">
    <h1>${title}</h1>
    <p>${advice}</p>
    <a class="button" href="${href}">${action}</a>
    </main>`;
  return layout({ title, body });
}
