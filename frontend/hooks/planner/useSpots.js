import { useEffect, useState } from "react";
import { findPlacesAlong } from "@/stores/planner/routing";

const ICONS = { fuel: "speedometer-outline", cafe: "cafe-outline" };
const NOTHING = { lineKey: null, places: null, error: null };

/**
 * The fuel or cafés along a plan's line, as the map's spots, while `isOpen`.
 * The last ones stay while the next load, so that the list keeps its place.
 */
export default function useSpots({ isReady, request, rows }, isOpen) {
  const [kind, setKind] = useState("fuel");
  const [selectedId, select] = useState(null);
  const [found, setFound] = useState(NOTHING);
  if (!isOpen && found !== NOTHING) setFound(NOTHING);

  const lineKey = isOpen && isReady ? request.lineKey : null;
  const isAnswered = lineKey !== null && found.lineKey === lineKey;
  const wanted = isAnswered ? null : lineKey;

  useEffect(() => {
    if (wanted === null) return undefined;
    const control = new AbortController();
    const keep = (outcome) =>
      control.signal.aborted ||
      setFound({ ...NOTHING, lineKey: wanted, ...outcome });
    findPlacesAlong(control.signal).then(
      (places) => keep({ places }),
      (error) => keep({ error }),
    );
    return () => control.abort();
  }, [wanted]);

  const isStop = ({ lat, lng }) =>
    rows.some(({ point }) => point.lat === lat && point.lng === lng);
  const spots = found.places
    ?.filter((place) => place.kind === kind)
    .map((place) => ({
      ...place,
      id: `${place.lat} ${place.lng}`,
      icon: ICONS[kind],
      label: place.name,
      isStop: isStop(place),
    }));

  return {
    kind,
    setKind,
    spots,
    selectedId,
    select,
    isCurrent: isAnswered,
    error: found.error,
    retry: () => setFound(NOTHING),
  };
}
