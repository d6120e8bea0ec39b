import { fetchAccountState } from "@/api/account";

const handlers = [];

/** `handler` is given the id of an account that turns out to be deleted, to forget what the device holds of it. */
export const onAccountDeleted = (handler) => handlers.push(handler);

export const forgetAccount = (id) =>
  Promise.all(handlers.map((handler) => handler(id)));

/** Resolves to whether the server says that it is deleted. */
export async function forgetIfDeleted(id) {
  const { deleted } = await fetchAccountState(id);
  if (deleted) await forgetAccount(id);
  return deleted;
}
