import Joi from "joi";
import { create } from "zustand";
import { FIELDS } from "#rules";
import { fetchRegion } from "@/api/places";
import { readStored, writeStored } from "@/platform/storage";

const KEY = "region";

const regionSchema = Joi.object({
  name: Joi.string().required(),
  bounds: Joi.array().items(Joi.number().unsafe()).length(4).required(),
  center: Joi.object({
    lat: FIELDS.lat.required(),
    lng: FIELDS.lng.required(),
  }).required(),
});

/** `region` is null until the server has answered once. */
export const useRegionStore = create(() => ({ region: null }));

export async function restoreRegion() {
  useRegionStore.setState({ region: await readStored(KEY, regionSchema) });
}

let loading = null;

async function fetchAndKeep() {
  const region = await fetchRegion();
  const known = useRegionStore.getState().region;
  if (JSON.stringify(region) === JSON.stringify(known)) return;
  useRegionStore.setState({ region });
  writeStored(KEY, region);
}

/** Asks the server once a launch, and again only after a failure. */
export function loadRegion() {
  loading ??= fetchAndKeep().catch((error) => {
    loading = null;
    throw error;
  });
  return loading;
}
