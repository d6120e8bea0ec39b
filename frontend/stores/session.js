import Joi from "joi";
import { create } from "zustand";
import * as account from "@/api/account";
import { httpHooks } from "@/api/http";
import { readStored, writeStored } from "@/platform/storage";

const KEY = "session";

const sessionSchema = Joi.object({
  token: Joi.string().required(),
  user: Joi.object({
    id: Joi.string().required(),
    displayName: Joi.string().allow(null).required(),
    pushEnabled: Joi.object().required(),
  }).required(),
});

const GUEST = { token: null, user: null };

/** `prompt` is `{then?, reason?}` while Sign-in is wanted on screen. */
export const useSessionStore = create(() => ({ ...GUEST, prompt: null }));

const { getState, setState } = useSessionStore;

/** The user, once they have a name. Until then they count as a guest. */
export const selectRider = ({ user }) => (user?.displayName ? user : null);

export const currentRider = () => selectRider(getState());

function keep(session) {
  setState(session);
  const { token, user } = getState();
  writeStored(KEY, { token, user });
}

/** Keeps the user that a call returns, unless the session changed meanwhile. */
async function keepUser(call) {
  const { token } = getState();
  const user = await call;
  if (token === getState().token) keep({ user });
}

export const promptSignIn = (prompt = {}) => setState({ prompt });

export const dropPrompt = () => setState({ prompt: null });

httpHooks.token = () => getState().token;
httpHooks.onUnauthorized = () => {
  keep(GUEST);
  promptSignIn({ reason: "You were signed out. Sign in again to carry on" });
};

export async function restoreSession() {
  const { token, user } = (await readStored(KEY, sessionSchema)) ?? GUEST;
  setState({ token, user });
}

export { fetchSignInMethods, requestCode } from "@/api/account";

export const signInWithCode = async (email, code) =>
  keep(await account.verifyCode(email, code));

export const signInWithApple = async (identityToken) =>
  keep(await account.verifyApple(identityToken));

export async function refreshUser() {
  if (getState().token) await keepUser(account.fetchMe());
}

export const updateUser = (changes) => keepUser(account.patchMe(changes));

/** Signs this device out even when the server can't be told. */
export async function signOut() {
  await account.revokeToken().catch(() => {});
  keep(GUEST);
  dropPrompt();
}

export async function deleteAccount() {
  await account.deleteMe();
  keep(GUEST);
  dropPrompt();
}
