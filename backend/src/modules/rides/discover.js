import { metersBetween } from "#rules";
import { itemsOf, prepareRead } from "../../lib/database/index.js";
import { cellsAround, dotWithin, vectorOf } from "./grid.js";
import { recordOf, selectCards } from "./store.js";

const PAGE_SIZE = 30;

/** Where a page ended: the last ride's kickoff and id. */
export const CURSOR = /^(\d{1,15})_([0-9a-f-]{36})$/;

const byKickoff = (a, b) => a.kickoffAt - b.kickoffAt || (a.id < b.id ? -1 : 1);

function startOfPage(cursor, now) {
  const [, kickoff, id] = CURSOR.exec(cursor) ?? [];
  return Number(kickoff) > now
    ? { from: Number(kickoff), afterId: id }
    : { from: now + 1, afterId: "" };
}

/** Gives the function that lists upcoming rides near a point, a page at a time. */
export default function createDiscover({ db, clock, viewOf }) {
  const readCell = prepareRead(db, (arg) =>
    db("rides")
      .select("id", "kickoffAt")
      .where({ cell: arg("cell"), canceledAt: null })
      .whereRaw("audience = 'nearby'")
      .whereRaw("(??, id) > (?, ?)", ["kickoffAt", arg("from"), arg("afterId")])
      .where("kickoffAt", "<=", arg("until"))
      .whereRaw("x * ? + y * ? + z * ? >= ?", ["x", "y", "z", "dot"].map(arg))
      .whereNotIn("organizerId", itemsOf(db, arg("except")))
      .orderBy(["kickoffAt", "id"])
      .limit(PAGE_SIZE + 1),
  );

  const slots = Array.from({ length: PAGE_SIZE }, (_, i) => i);
  const readCards = prepareRead(db, (arg) =>
    selectCards(db).whereIn("rides.id", slots.map(arg)),
  );

  // Each cell is read in kickoff order, and only up to the latest kickoff that
  // could still make the page. So the work follows the page, not the table.
  async function findSoonest(center, meters, wanted) {
    const circle = { ...vectorOf(center), dot: dotWithin(meters), ...wanted };
    let soonest = [];
    for (const cell of cellsAround(center, meters)) {
      const until = soonest[PAGE_SIZE]?.kickoffAt ?? Number.MAX_SAFE_INTEGER;
      const found = await readCell({ ...circle, cell, until });
      soonest = [...soonest, ...found].sort(byKickoff).slice(0, PAGE_SIZE + 1);
    }
    return soonest;
  }

  return async ({ lat, lng, radiusKm, cursor, except }) => {
    const center = { lat, lng };
    const wanted = {
      ...startOfPage(cursor, clock.now()),
      except: JSON.stringify(except?.split(",") ?? []),
    };
    const soonest = await findSoonest(center, radiusKm * 1000, wanted);
    const ids = slots.map((i) => soonest[i]?.id ?? null);
    const rows = await readCards(ids);
    const rides = rows.sort(byKickoff).map((row) => {
      const card = viewOf(recordOf(row));
      card.distanceFromMeters = Math.round(
        metersBetween(center, card.startGeo),
      );
      return card;
    });
    const last = soonest.length > PAGE_SIZE && soonest[PAGE_SIZE - 1];
    return { rides, next: last ? `${last.kickoffAt}_${last.id}` : null };
  };
}
