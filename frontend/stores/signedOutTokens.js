import Joi from "joi";
import { revokeToken } from "@/api/account";
import { readStored, writeStored } from "@/platform/storage";
import coalesce from "@/utils/coalesce";

// A sign-out may be made offline, so its token waits here until the server has revoked it.

const KEY = "signedOutTokens";

const readTokens = async () =>
  (await readStored(KEY, Joi.array().items(Joi.string()))) ?? [];

/** Rejects while any is left. */
export const revokeSignedOutTokens = coalesce(async () => {
  for (const token of await readTokens()) {
    await revokeToken(token).catch((error) => {
      if (error.status !== 401) throw error;
    });
    const left = (await readTokens()).filter((other) => other !== token);
    await writeStored(KEY, left);
  }
});

export async function revokeWhenOnline(token) {
  await writeStored(KEY, [...(await readTokens()), token]);
  await revokeSignedOutTokens().catch(() => {});
}
