import { createHmac } from "node:crypto";
import { CompactEncrypt, compactDecrypt } from "jose";

/**
 * Seals a session's token for the web app's recovery cookie. Sealed, it signs
 * nobody in, and the server needs no copy of the token to give it back.
 */
export default function createSealing({ db }) {
  async function readKey() {
    const { value } = await db("secrets").where({ id: "signInCodes" }).first();
    return createHmac("sha256", value).update("recovery cookie").digest();
  }

  return {
    seal: async (token) =>
      new CompactEncrypt(Buffer.from(token))
        .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
        .encrypt(await readKey()),

    /** The token, or null for anything that this server did not seal. */
    unseal: async (sealed) =>
      compactDecrypt(sealed, await readKey(), {
        keyManagementAlgorithms: ["dir"],
      }).then(
        ({ plaintext }) => Buffer.from(plaintext).toString(),
        () => null,
      ),
  };
}
