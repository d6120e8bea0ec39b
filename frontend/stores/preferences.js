import Joi from "joi";
import { create } from "zustand";
import { readStored, writeStored } from "@/platform/storage";

const SCHEMAS = {
  hiddenOrganizers: Joi.array().items(
    Joi.object({
      id: Joi.string().required(),
      displayName: Joi.string().required(),
    }),
  ),
  wayToNavigate: Joi.string(),
};

/** Choices that belong to the device, so that a guest can make them too. */
export const usePreferencesStore = create(() => ({
  hiddenOrganizers: [],
  wayToNavigate: null,
}));

const { getState, setState } = usePreferencesStore;

function keep(key, value) {
  setState({ [key]: value });
  writeStored(key, value);
}

export async function restorePreferences() {
  for (const [key, schema] of Object.entries(SCHEMAS)) {
    const stored = await readStored(key, schema);
    if (stored) setState({ [key]: stored });
  }
}

export const chooseWayToNavigate = (id) => keep("wayToNavigate", id);

export const isByOneOf = (organizers, ride) =>
  organizers.some(({ id }) => id === ride.organizerId);

const hiddenBesides = (organizer) =>
  getState().hiddenOrganizers.filter(({ id }) => id !== organizer.id);

export const hideOrganizer = ({ id, displayName }) =>
  keep("hiddenOrganizers", [...hiddenBesides({ id }), { id, displayName }]);

export const showOrganizer = (organizer) =>
  keep("hiddenOrganizers", hiddenBesides(organizer));
