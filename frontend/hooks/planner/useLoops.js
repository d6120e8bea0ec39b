import { useState } from "react";
import { isStopAt } from "@/stores/planner/points";
import { findLoops, loopsRequestOf } from "@/stores/planner/suggestions";
import useAnswer from "./useAnswer";

/** Long enough to step from two hours to three with one request. */
const STEPPING_MS = 350;

/** A loop is still the plan after a stop has been added to it. */
const isTaken = ({ plan }, points) =>
  plan.points.every(({ lat, lng }) =>
    points.some((point) => point?.lat === lat && point.lng === lng),
  );

/**
 * Loops from a plan's start, while `isOpen`. `wish` is `{minutes or
 * distanceMeters, heading?}`, `taken` is the loop that is the plan now, and
 * `offers` are the places to stop on that one.
 */
export default function useLoops({ draft, points }, isOpen) {
  const [{ wish, seed }, setAsked] = useState({
    wish: { minutes: 120 },
    seed: 0,
  });
  const body = points[0] && loopsRequestOf(draft, { ...wish, seed });
  const { value, ...answer } = useAnswer(findLoops, body, {
    isOpen,
    delayMs: STEPPING_MS,
  });
  const loops = body ? value?.loops : undefined;
  const taken = loops?.find((loop) => isTaken(loop, points));

  return {
    ...answer,
    wish,
    loops,
    note: value?.note,
    taken,
    offers: (taken?.offers ?? []).map((place) => ({
      ...place,
      isStop: isStopAt(points, place),
    })),
    setWish: (next) => setAsked({ wish: next, seed: 0 }),
    more: () => setAsked({ wish, seed: seed + 1 }),
  };
}
