import { heldLinesOf, toIso } from "#rules";
import createPlacesService from "../../src/modules/places/services.js";
import { recordOf, selectWholeRides } from "../../src/modules/rides/store.js";
import { SAMPLE_ORGANIZER_ID } from "../../src/modules/rides/views.js";
import createRoutingService from "../../src/modules/routing/services.js";

const PROBLEMS = {
  gone: "is no longer an open road",
  barred: "can no longer be ridden that way",
  closed: "may be closed on the day",
};

const wordsOf = ({ road, place, reason }) =>
  `${road || "A stretch"}${place ? ` near ${place}` : ""} ${PROBLEMS[reason]}`;

const closuresAmong = (warnings) =>
  warnings.filter(({ kind }) => kind === "closed");

async function problemsOf({ plan, route, kickoffAt, warnings }, routing) {
  const request = {
    ...plan,
    heldLines: heldLinesOf(plan, route),
    kickoffAt: toIso(kickoffAt),
  };
  const now = await routing.preview(request).catch((error) => {
    if (error.status !== 422) throw error;
  });
  if (!now) return ["The map has no road route between its places"];
  const known = closuresAmong(warnings).map(({ place }) => place);
  const closed = closuresAmong(now.warnings)
    .filter(({ place }) => !known.includes(place))
    .map(({ place }) => ({ place, reason: "closed" }));
  return [...new Set([...now.rerouted, ...closed].map(wordsOf))];
}

/**
 * The coming rides that can no longer be ridden as posted on an open region, the
 * soonest first. It changes nothing.
 *
 * @returns {Promise<{title: string, shareSlug: string, kickoffAt: string, problems: string[]}[]>}
 */
export default async function affectedRides({ db, region, clock }) {
  const places = createPlacesService({ region });
  const routing = createRoutingService({ region, places, clock });
  const ids = await db("rides")
    .where("kickoffAt", ">", clock.now())
    .whereNull("canceledAt")
    .whereNot("organizerId", SAMPLE_ORGANIZER_ID)
    .orderBy("kickoffAt")
    .pluck("id");
  const affected = [];
  for (const id of ids) {
    const row = await selectWholeRides(db).where("rides.id", id).first();
    const ride = row && recordOf(row);
    const problems = ride ? await problemsOf(ride, routing) : [];
    if (problems.length === 0) continue;
    const { title, shareSlug, kickoffAt } = ride;
    affected.push({ title, shareSlug, kickoffAt: toIso(kickoffAt), problems });
  }
  return affected;
}
