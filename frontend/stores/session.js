import Joi from "joi";
import { create } from "zustand";
import { FIELDS, check } from "#rules";
import * as account from "@/api/account";
import { httpHooks } from "@/api/http";
import {
  NEEDS_SESSION_COOKIE,
  dropSessionCookie,
  hasSessionCookie,
} from "@/platform/sessionCookie";
import { readStored, writeStored } from "@/platform/storage";
import coalesce from "@/utils/coalesce";
import {
  forgetAccount,
  forgetIfDeleted,
  onAccountDeleted,
} from "./deletedAccounts";
import { revokeSignedOutTokens, revokeWhenOnline } from "./signedOutTokens";
import { showToast } from "./toast";

const KEY = "session";

const sessionSchema = Joi.object({
  token: Joi.string().allow(null).required(),
  user: Joi.object({
    id: Joi.string().required(),
    displayName: Joi.string().allow(null).required(),
    pushEnabled: Joi.object().required(),
  })
    .allow(null)
    .required(),
  lapsedId: Joi.string().allow(null),
});

const GUEST = { token: null, user: null, lapsedId: null };

/**
 * `prompt` is `{then?, reason?, joining?}` while Sign-in is wanted on screen.
 * `lapsedId` is the user whose session the server ended, until the app knows why.
 */
export const useSessionStore = create(() => ({
  ...GUEST,
  prompt: null,
  isDeleting: false,
}));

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
  const { token, user, lapsedId } = getState();
  writeStored(KEY, { token, user, lapsedId });
}

/** Puts another session, or none, in place of this one, which can then never be recovered. */
function replaceSession(session) {
  dropSessionCookie();
  keep({ ...GUEST, ...session });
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
httpHooks.onUnauthorized = async () => {
  replaceSession({ lapsedId: getState().user.id });
  if (await explainLapse().catch(() => false)) return;
  if (getState().prompt || getState().token) return;
  promptSignIn({ reason: "You were signed out. Sign in again to carry on" });
};

/** Resolves to whether the last session ended because its account was deleted. */
async function explainLapse() {
  const { lapsedId } = getState();
  if (!lapsedId) return false;
  const isDeleted = await forgetIfDeleted(lapsedId);
  keep({ lapsedId: null });
  return isDeleted;
}

onAccountDeleted((id) => {
  const { user, lapsedId } = getState();
  if (id !== (user?.id ?? lapsedId)) return;
  replaceSession(GUEST);
  showToast({ text: "Your account is deleted", tone: "success" });
});

const mayRecover = () => !getState().token && hasSessionCookie();

async function recover() {
  try {
    const session = await account.recoverSession();
    if (mayRecover()) keep(session);
  } catch (error) {
    if (error.status === 401) dropSessionCookie();
  }
}

/** Does whatever the session was waiting on the network for. Sign-outs go first, so that none is recovered. */
export const settleSession = coalesce(async () => {
  await revokeSignedOutTokens();
  await explainLapse();
  if (mayRecover()) await recover();
  else if (getState().token && NEEDS_SESSION_COOKIE && !hasSessionCookie()) {
    await account.rememberSession();
  }
});

export async function restoreSession() {
  const { token, user, lapsedId } = {
    ...GUEST,
    ...(await readStored(KEY, sessionSchema)),
  };
  setState({ token, user, lapsedId });
  if (mayRecover()) await settleSession().catch(() => {});
}

export const signInWithCode = async (email, code) =>
  replaceSession(await account.verifyCode(email, code));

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
  replaceSession({ token, user: named || user });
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
  revokeWhenOnline(getState().token);
  replaceSession(GUEST);
}

const DELETION_UNANSWERED =
  "No answer came. If your account was deleted, the app will say so once it reaches the server";

/** Its reply may be lost, so a failure is checked before it is believed. */
export async function deleteAccount() {
  const { id } = getState().user;
  setState({ isDeleting: true });
  try {
    await account.deleteMe();
    await forgetAccount(id);
  } catch (error) {
    const isDeleted = await forgetIfDeleted(id).catch(() => {
      throw new Error(DELETION_UNANSWERED);
    });
    if (!isDeleted) throw error;
  } finally {
    setState({ isDeleting: false });
  }
}
