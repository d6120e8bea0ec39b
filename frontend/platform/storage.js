import AsyncStorage from "@react-native-async-storage/async-storage";

// A full or blocked store costs only what would have been remembered.
const ignore = () => {};

/** The stored value when it fits the joi schema, otherwise null. */
export async function readStored(key, schema) {
  try {
    const stored = JSON.parse(await AsyncStorage.getItem(key));
    const { error } = schema.validate(stored, {
      allowUnknown: true,
      convert: false,
    });
    return error ? null : stored;
  } catch {
    return null;
  }
}

export const writeStored = (key, value) =>
  AsyncStorage.setItem(key, JSON.stringify(value)).catch(ignore);

export const storedKeys = () => AsyncStorage.getAllKeys().catch(() => []);

export const removeStored = (key) => AsyncStorage.removeItem(key).catch(ignore);

/** Reads a value that may be used only once. */
export async function takeStored(key, schema) {
  const stored = await readStored(key, schema);
  await removeStored(key);
  return stored;
}
