import Joi from "joi";
import { create } from "zustand";
import { FIELDS, check } from "#rules";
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

/** `prompt` is `{then?, reason?, joining?}` while Sign-in is wanted on screen. */
export const useSessionStore = create(() => ({ ...GUEST, prompt: null }));

const { getState, setState } = useSessionStore;

/** The user, once they have a name. Until then they count as a guest. */
export const selectRider = ({ user }) => (user?.displayName ? user : null);

export const currentRider = () => selectRider(getState());

/** Calls `handler` when someone signs in or out, for stores that hold what is theirs. */
export const onRiderChange = (handler) =>
  useSessionStore.subscribe(
    (now, before) =>
      selectRider(now)?.id !== selectRider(before)?.id && handler(),
  );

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

export const signInWithCode = async (email, code) =>
  keep(await account.verifyCode(email, code));

/**
 * A new account takes the first of Apple's `names` that will do, and this
 * resolves to it. With none, or if it can't be saved, Sign-in asks for one.
 */
export async function signInWithApple({ proof, names }) {
  const { token, user } = await account.verifyApple(proof);
  const name = names.find(
    (each) => !check(FIELDS.displayName.required(), each).message,
  );
  const named =
    name &&
    !user.displayName &&
    (await account.nameAccount(token, name).catch(() => null));
  keep({ token, user: named || user });
  return named ? named.displayName : null;
}

export async function refreshUser() {
  if (getState().token) await keepUser(account.fetchMe());
}

export const updateUser = (changes) => keepUser(account.patchMe(changes));

const withPage = (page) => ({ ...getState().user, page });

/** Makes or renames the organizer's page, which the user holds as `page`. */
export const savePage = (title) =>
  keepUser(account.putMyPage(title).then(withPage));

export async function deletePage() {
  // A 404 says that it has already gone.
  const deleted = account.deleteMyPage().catch((error) => {
    if (error.status !== 404) throw error;
  });
  await keepUser(deleted.then(() => withPage(null)));
}

/** Signs this device out at once, whether or not the server can be told. */
export function signOut() {
  account.revokeToken(getState().token).catch(() => {});
  keep(GUEST);
}

export async function deleteAccount() {
  await account.deleteMe();
  keep(GUEST);
  // Another call may have met the deleted account first, and asked for Sign-in.
  dropPrompt();
}
