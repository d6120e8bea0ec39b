import { useState } from "react";
import { includesPosition } from "#rules";
import { kickoffOf } from "@/stores/planner/drafts";
import { backToStart, isStopAt, shapingOf } from "@/stores/planner/points";
import { findLoops } from "@/stores/planner/suggestions";
import {
  PLAIN_ZONE,
  backByOf,
  finishAfter,
  lengthOf,
  loopsRequestOf,
  minutesLate,
  pauseMinutesOf,
  punctualFirst,
  suggestedStyleOf,
  whyNotSuggest,
} from "@/stores/planner/wish";
import useAnswer from "./useAnswer";

/** Long enough to step from two hours to three with one request. */
const STEPPING_MS = 350;

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** A suggestion is still the plan after a stop has been added to it. */
const isTaken = ({ plan: suggested }, { points, style }) =>
  suggested.style === style &&
  (shapingOf(suggested.points).length > 0 || shapingOf(points).length === 0) &&
  suggested.points.every((point) =>
    includesPosition(points.filter(Boolean), point),
  );

const findFor = (draft) => async (asked, signal) => {
  const found = await findLoops(asked, signal);
  return {
    ...found,
    loops: punctualFirst(draft, found),
    asked,
    length: draft.wish.length,
  };
};

const asLoop = (draft) => ({
  ...draft,
  plan: { ...draft.plan, points: backToStart(draft.plan.points) },
});

/**
 * The draft's `wish`, and while the "loops" `tool` is open the rides that meet
 * it. `taken` is the one that is the plan now, and `offers` are the places to
 * stop on that one. Once it `hasOtherStops` than were asked for it is listed
 * alone, since taking another would drop them.
 */
export default function useLoops(plan, tool) {
  const [seed, setSeed] = useState(0);
  const isOpen = tool?.name === "loops";
  if (!isOpen && seed > 0) setSeed(0);

  const draft = tool?.asLoop ? asLoop(plan.draft) : plan.draft;
  const { points } = draft.plan;
  const refusal = whyNotSuggest(draft);
  const request = points[0] && loopsRequestOf(draft, seed);
  const body = refusal ? null : request;
  const takenOf = ({ loops }) =>
    loops.find((loop) => isTaken(loop, plan.draft.plan));
  const { value, ...answer } = useAnswer(findFor(draft), body, {
    isOpen,
    delayMs: STEPPING_MS,
    // A halt on the ride that was taken asks for no others, though its pause shortens a "back by".
    covers: ({ asked, length, loops }) =>
      takenOf({ loops }) &&
      isSame(length, draft.wish.length) &&
      isSame(asked, { ...body, stops: asked.stops, minutes: asked.minutes }),
  });
  const found = body && value;
  const taken = found ? takenOf(found) : undefined;

  return {
    ...answer,
    wish: {
      ...draft.wish,
      ...lengthOf(draft),
      backBy: backByOf(draft),
      pauseMinutes: pauseMinutesOf(points),
      style: suggestedStyleOf(draft),
      isLoop: !request?.end,
      refusal,
    },
    loops: found?.loops,
    note: found?.note,
    taken,
    hasOtherStops: Boolean(taken) && !isSame(found.asked.stops, body.stops),
    offers: (taken?.offers ?? []).map((place) => ({
      ...place,
      isStop: isStopAt(points, place),
    })),
    /** `{kickoffAt, zone, finishAt, isLate}` for a route, or null with the clock off. */
    timesOf({ durationSeconds }) {
      const minutes = Math.round(durationSeconds / 60);
      const finishAt = draft.showsClock && finishAfter(draft, minutes);
      if (!finishAt) return null;
      return {
        kickoffAt: kickoffOf(draft, PLAIN_ZONE),
        zone: PLAIN_ZONE,
        finishAt,
        isLate: minutesLate(draft, minutes) > 0,
      };
    },
    more: () => setSeed(seed + 1),
  };
}
