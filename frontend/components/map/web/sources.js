import { useEffect, useMemo } from "react";
import { pinFeaturesOf, strokeFeaturesOf } from "#rules";

/** Fills one of the style's line sources, whenever `strokes` is a new array. */
export function useStrokeSource(map, name, strokes) {
  useEffect(() => {
    map?.getSource(name)?.setData(strokeFeaturesOf(strokes));
  }, [map, name, strokes]);
}

export function useSceneSources(map, { strokes, pins, leaders }) {
  const course = useMemo(
    () =>
      strokes.filter(({ kind, opacity }) => kind === "route" && opacity === 1),
    [strokes],
  );
  useStrokeSource(map, "route", strokes);
  useStrokeSource(map, "route-course", course);

  // Pins are placed at every render, so their sources are filled only when they differ.
  const placed = JSON.stringify({
    "route-pins": pinFeaturesOf(pins),
    "route-leaders": strokeFeaturesOf(leaders),
  });
  useEffect(() => {
    for (const [name, data] of Object.entries(JSON.parse(placed)))
      map?.getSource(name)?.setData(data);
  }, [map, placed]);
}
