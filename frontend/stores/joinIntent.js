import Joi from "joi";
import { MINUTE, isUpcoming } from "#rules";
import { takeStored } from "@/platform/storage";
import { loadRide } from "./rides";
import { setRsvp } from "./rsvp";
import { showToast } from "./toast";

/** The public page writes this as "Join this ride" is tapped. No address can. */
const KEY = "joinIntent";
/** Long enough for the app to load over a poor link. */
const LIFE_MS = 2 * MINUTE;

const intentSchema = Joi.object({
  slug: Joi.string().required(),
  at: Joi.number().required(),
});

/** Spends the intent, and joins if it is a fresh one for the ride that the app opened on. */
export async function followJoinIntent(slug) {
  const intent = await takeStored(KEY, intentSchema);
  if (!intent || intent.slug !== slug) return;
  if (Math.abs(Date.now() - intent.at) > LIFE_MS) return;
  // The page may have been open since before a cancel.
  const ride = await loadRide({ slug }).catch(() => null);
  if (ride && !isUpcoming(ride, Date.now())) return;
  if (await setRsvp({ slug }, true)) {
    showToast({ text: "You're going", tone: "success" });
  }
}
