import { getRandomBytes } from "expo-crypto";

/** 32 random hex digits. Browsers offer `randomUUID` only over https. */
export const randomId = () =>
  Array.from(getRandomBytes(16), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");
