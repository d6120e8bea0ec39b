import Joi from "joi";
import { create } from "zustand";
import { MINUTE } from "#rules";
import { requestCode } from "@/api/account";
import { readStored, removeStored, writeStored } from "@/platform/storage";
import { dropPrompt, signOut, useSessionStore } from "./session";

export { fetchSignInMethods } from "@/api/account";

const KEY = "signIn";
/** Longer than a code lives, since the code step can ask for another. */
const LIFE_MS = 30 * MINUTE;
const NOT_BEGUN = { email: "", codeSent: false };

const storedSchema = Joi.object({
  email: Joi.string().allow("").required(),
  codeSent: Joi.boolean().required(),
  joining: Joi.object({ id: Joi.string(), slug: Joi.string() }).or(
    "id",
    "slug",
  ),
  at: Joi.number().required(),
});

/** How far Sign-in has got. It is stored, as a phone may drop the app while the rider reads mail. */
export const useSignInStore = create(() => NOT_BEGUN);

const { getState, setState } = useSignInStore;

let restored = {};

/** The last launch's `{codeSent, joining}`, where it ended in the middle of Sign-in. */
export const interruptedSignIn = () => restored;

function keep(progress) {
  setState(progress);
  const joining = useSessionStore.getState().prompt?.joining;
  writeStored(KEY, { ...getState(), joining, at: Date.now() });
}

useSessionStore.subscribe(
  ({ prompt }, before) => prompt && prompt !== before.prompt && keep({}),
);

export async function restoreSignIn() {
  const stored = await readStored(KEY, storedSchema);
  if (!stored) return;
  if (Math.abs(Date.now() - stored.at) > LIFE_MS) return removeStored(KEY);
  setState({ email: stored.email, codeSent: stored.codeSent });
  restored = stored;
}

export async function sendCode(email) {
  const { prompt } = useSessionStore.getState();
  await requestCode(email);
  // Otherwise the rider left Sign-in meanwhile.
  if (prompt === useSessionStore.getState().prompt) {
    keep({ email, codeSent: true });
  }
}

/** Back to the first step, from the code or the name, and still for the same purpose. */
export function changeAddress() {
  if (useSessionStore.getState().token) signOut();
  keep({ codeSent: false });
}

/** For when Sign-in is done or left. */
export function endSignIn() {
  dropPrompt();
  setState(NOT_BEGUN);
  restored = {};
  removeStored(KEY);
}
