import { MESSAGES, PRODUCT_NAME } from "#rules";
import { NIGHTLY_BACKUPS_KEPT } from "../../../config/limits.js";
import { markup } from "../../../utils/markup.js";
import layout from "./layout.js";

const section = (title, ...paragraphs) =>
  markup`<section class="card"><h2>${title}</h2>
    ${paragraphs.map((text) => text && markup`<p>${text}</p>`)}</section>`;

const mailLinkOf = (address) =>
  markup`<a href="mailto:${encodeURIComponent(address).replace("%40", "@")}">${address}</a>`;

const contactText = ({ contactEmail, publicUrl }) =>
  contactEmail
    ? markup`For a question, a complaint or a request about your data, write to whoever runs ${new URL(publicUrl).host}, at ${mailLinkOf(contactEmail)}.`
    : `Whoever runs ${new URL(publicUrl).host} has not published an address. To reach them, ask the club or the organizer who sent you here.`;

function appleText({ appleClientId, appleKey }) {
  if (!appleClientId) return null;
  const yourself =
    "in your iPhone's settings, under your name and Sign in with Apple";
  return appleKey
    ? `If you signed in with Apple and the server holds a token for that, it asks Apple to end the link, and keeps the token for up to 30 days to do so. You can also end it ${yourself}.`
    : `If you signed in with Apple, end that link yourself, ${yourself}.`;
}

const backupText = ({ backupDir }) =>
  backupDir
    ? `The server keeps its last ${NIGHTLY_BACKUPS_KEPT} nightly backups, so a deleted account stays in them for about ${NIGHTLY_BACKUPS_KEPT} days. If whoever runs it makes another copy, that holds the account until they remove it.`
    : "A backup made before the deletion holds the account until whoever runs this server removes that backup.";

/** What this server keeps of a rider. It must stay true of the code, and of any settings. */
export default function privacyPage(config) {
  const title = "Privacy and contact";
  const sections = [
    section(
      "Contact",
      contactText(config),
      "To object to a ride, choose “Report this ride” at the foot of it. Your words are kept until they have been mailed to whoever runs this server, with nothing that says who you are. They can take the ride down and block its organizer.",
    ),
    section(
      "What is kept",
      "You can look at rides with no account. Your position, rounded to about a kilometre, your searches and any route file that you import are sent to this server to be answered, and are not stored. An address that asks for a sign-in code is kept for about a day.",
      "An account holds your e-mail address, your Apple sign-in if you use it, your display name, your notification settings and the devices you signed in on. It also holds the rides you post and join, the notices about them, your saved routes and your page.",
      "Your own device keeps your sign-in, your last search, recent rides, your drafts and the organizers you hid. Your browser keeps a copy of the ride pages that you open, for when you have no signal.",
      "Signing in to the web app sets two cookies, for up to 180 days. They serve only to sign you back in when the browser has cleared the app's storage, and signing out ends them. A guest gets none.",
    ),
    section(
      "Who sees it",
      "Anyone who opens a ride in the app, guests too, sees the display names of its organizer and its riders. Anyone with its link sees its title, route, notes and messages, and can open it in the app. A ride that is posted for riders nearby can be found by anyone. No other rider sees your e-mail address.",
      "Whoever runs this server can read all that it keeps, and its mail passes through their mail provider. There are no adverts or analytics.",
      "The iPhone app loads its map from Apple. If it was built with crash reports, it sends Google's Crashlytics the error, the kind of phone and an id for the installation, but no name, address or position. A link to a maps app tells that app the places in the link.",
    ),
    section(
      "Deleting your account",
      `Choose “Delete account” in Profile. Your coming rides are canceled, and your name, address, Apple id, devices, RSVPs, saved routes and page are erased at once. Of each ride you posted, only the date, the town, the figures and who joined stay, under “${MESSAGES.formerRider}”.`,
      "Their riders are told that those rides are off, and your page's calendar feed lists them as canceled until their dates pass, with none of your words. Mail that was already sent, and copies on other people's devices, can't be called back.",
      backupText(config),
      appleText(config),
    ),
  ];
  return layout({
    look: "privacy",
    title: `${title} · ${PRODUCT_NAME}`,
    body: markup`<main><h1>${title}</h1>
      ${sections}
      <a class="button quiet" href="/app/">See upcoming rides</a></main>`,
  });
}
