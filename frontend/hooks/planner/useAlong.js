import { useState } from "react";
import { HALT_KINDS, haltsThatSuit } from "#rules";
import { isStopAt } from "@/stores/planner/points";
import { findPlacesAlong, placesRequestOf } from "@/stores/planner/suggestions";
import useAnswer from "./useAnswer";

/** Cafés, restaurants and pubs are one list. */
const listOf = ({ kind }) => (HALT_KINDS.includes(kind) ? "food" : kind);

/**
 * The `places` of one `kind` along a plan's line, while `isOpen`, and the `day`
 * (`{kickoffAt, zone}`) that their times are for. With food comes the `halt` that
 * best suits the hour, if any does. The last ones stay while the next load, so
 * that the list keeps its place.
 */
export default function useAlong({ draft, route, isReady, points }, isOpen) {
  const [now] = useState(Date.now);
  const [chosen, setKind] = useState(null);
  const kind = chosen ?? (draft.showsClock ? "food" : "fuel");
  const body =
    isOpen && isReady ? placesRequestOf(draft, route.zone, now) : null;

  async function find(asked, signal) {
    const places = await findPlacesAlong(asked, signal);
    return {
      places,
      halt: haltsThatSuit(places, { ...route, points })[0],
      day: { kickoffAt: asked.kickoffAt, zone: route.zone },
    };
  }
  const { value, ...answer } = useAnswer(find, body, { isOpen });

  const marked = (place) => ({ ...place, isStop: isStopAt(points, place) });
  return {
    ...answer,
    kind,
    setKind,
    places: value?.places.filter((place) => listOf(place) === kind).map(marked),
    halt: kind === "food" && value?.halt ? marked(value.halt) : null,
    day: value?.day,
  };
}
