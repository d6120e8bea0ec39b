import {
  readStored,
  removeStored,
  storedKeys,
  writeStored,
} from "@/platform/storage";
import { keepInTab, keptInTab, onStoredElsewhere } from "@/platform/tabs";
import {
  BUNDLE_SCHEMA,
  DRAFT_SCHEMA,
  fromBundle,
  fromStored,
  toStored,
} from "./storedShape";

// Each draft is stored under a key of its own, so that tabs which work on
// different drafts never write over each other.

const SLOT = "draft.";
const FORGET = "forgetDraftsOf.";
const ON_SCREEN = "draftOnScreen";
const BUNDLE = "drafts";

export const writeDraft = (draft) =>
  writeStored(SLOT + draft.slot, toStored(draft));

export const removeDraft = ({ slot }) => removeStored(SLOT + slot);

async function readDraft(key) {
  const stored = await readStored(key, DRAFT_SCHEMA);
  return stored && fromStored(stored);
}

/** The bundle goes only once its drafts are safe, which on a full device they may not be. */
async function unpackBundle(key) {
  const bundle = await readStored(key, BUNDLE_SCHEMA);
  const drafts = bundle ? fromBundle(bundle) : [];
  await Promise.all(drafts.map(writeDraft));
  const keys = await storedKeys();
  if (drafts.every(({ slot }) => keys.includes(SLOT + slot))) {
    await removeStored(key);
  }
  return drafts;
}

/** Every account's `drafts` on this device, and the one that this tab had `onScreen`, if any. */
export async function readDrafts() {
  const keys = await storedKeys();
  const readAll = (prefix, read) =>
    Promise.all(keys.filter((key) => key.startsWith(prefix)).map(read));
  const [stored, parked, bundled] = await Promise.all([
    readAll(SLOT, readDraft),
    readAll(`${BUNDLE}.`, unpackBundle),
    unpackBundle(BUNDLE),
  ]);
  const kept = keptInTab(ON_SCREEN);
  return {
    drafts: [...stored.filter(Boolean), ...parked.flat(), ...bundled],
    onScreen: DRAFT_SCHEMA.validate(kept).error ? bundled[0] : fromStored(kept),
  };
}

export const keepOnScreen = (draft) =>
  keepInTab(ON_SCREEN, draft && toStored(draft));

/** Has the other tabs forget an account's drafts too. */
export const tellTabsToForget = (ownerId) =>
  writeStored(FORGET + ownerId, true).then(() =>
    removeStored(FORGET + ownerId),
  );

/** `onDraft(slot, draft or null)` and `onForget(ownerId)` hear what other tabs do. */
export const watchOtherTabs = ({ onDraft, onForget }) =>
  onStoredElsewhere(async (key) => {
    if (key.startsWith(FORGET)) onForget(key.slice(FORGET.length));
    else if (key.startsWith(SLOT)) {
      onDraft(key.slice(SLOT.length), await readDraft(key));
    }
  });
