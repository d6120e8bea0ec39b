const ON_SCREEN = ':visible:not([aria-hidden="true"] *)';

const exactly = (name) => ({ name, exact: true });

/** Text on the screen in front: screens behind it stay in the page. A string must match whole. */
export const text = (page, words) =>
  page.getByText(words, { exact: true }).and(page.locator(ON_SCREEN));

export const see = (page, words) => text(page, words).first().waitFor();

export const seeNo = (page, words) =>
  text(page, words).first().waitFor({ state: "detached" });

export const button = (page, name) => page.getByRole("button", exactly(name));

export const field = (page, name) => page.getByRole("textbox", exactly(name));

/** Taps a button, or a control of another role such as "tab", "radio" or "switch". */
export const tap = (page, name, role = "button") =>
  page.getByRole(role, exactly(name)).last().tap();

/** Answers the question that the app is asking. */
export const agree = (page, name) =>
  page.getByRole("alertdialog").getByRole("button", { name }).tap();

/** Goes through the Sign-in screen, which must be open. A newcomer needs a `name`. */
export async function signIn(page, server, { email, name }) {
  await field(page, "E-mail address").fill(email);
  await tap(page, "Send code");
  await field(page, "Code").waitFor();
  await field(page, "Code").fill(await server.codeFor(email));
  if (!name) return;
  await field(page, "Display name").fill(name);
  await tap(page, "Save name");
}
