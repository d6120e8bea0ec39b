import { useMemo } from "react";
import {
  PALETTE,
  boundsAround,
  boundsOf,
  decodePolyline,
  formatDuration,
} from "#rules";
import { placeIconOf } from "@/components/planner/placeIcons";
import { rideRoadText } from "@/components/planner/routeWords";
import { cautionsOf } from "@/components/planner/summary/cautions";
import { extraTimeText } from "@/components/planner/roads/wayWords";

/** The marker of a tap on the line, which becomes a shaping point once it is dragged. */
export const HANDLE_INDEX = -1;

const handleAt = (lat, lng) => ({
  index: HANDLE_INDEX,
  kind: "shaping",
  label: "",
  color: PALETTE.primary,
  lat,
  lng,
});

/** Until one of the rides on offer is taken, only the plan's places are drawn with them. */
function useDrawing({ plan: { drawing }, spot, loops }) {
  const isChoosing = loops.loops?.length > 0 && !loops.taken;
  const { lat, lng } = spot?.hasHandle ? spot : {};
  return useMemo(() => {
    if (isChoosing) {
      const markers = drawing.markers.filter(({ kind }) => kind !== "shaping");
      return { ...drawing, line: [], strokes: [], arrows: [], markers };
    }
    const handles = lat === undefined ? [] : [handleAt(lat, lng)];
    return { ...drawing, markers: [...drawing.markers, ...handles] };
  }, [drawing, isChoosing, lat, lng]);
}

/**
 * The loops or ways on offer, and their `bounds`. Loops overlap so much that once
 * one is taken, another is drawn only while a mouse is over its row.
 */
function useChoices({ loops, ways }, pointedAt) {
  const offered = ways.ways ?? loops.loops;
  const taken = ways.taken ?? loops.taken;
  const showsAll = !loops.taken;
  const lines = useMemo(
    () =>
      (offered ?? []).map((each) =>
        decodePolyline((each.leg ?? each).polyline),
      ),
    [offered],
  );
  return useMemo(
    () => ({
      bounds: lines.length > 0 ? boundsOf(lines.flat()) : null,
      choices: (offered ?? []).map((each, id) => ({
        id,
        line: showsAll || (id === pointedAt && each !== taken) ? lines[id] : [],
        label:
          each.leg && id > 0
            ? extraTimeText(each, offered[0])
            : formatDuration((each.leg ?? each).durationSeconds),
        present: each === taken,
        selected: id === pointedAt,
      })),
    }),
    [offered, lines, taken, showsAll, pointedAt],
  );
}

const placeSpotsOf = (places = []) =>
  places
    .filter(({ isStop }) => !isStop)
    .map(({ id, lat, lng, kind, name }) => ({
      ...{ id, lat, lng },
      icon: placeIconOf(kind),
      label: name,
    }));

const roadSpotsOf = ({ rideRoads }) =>
  rideRoads.map((road, index) => ({
    ...road,
    id: `road ${index}`,
    isWished: true,
    icon: placeIconOf("road"),
    tone: "success",
    label: rideRoadText(road),
  }));

/** The rows of the open panel's list. Where they have no ids, their numbers serve. */
function listSpotsOf({ tool, plan, along, loops, gpx }) {
  const numbered = (rows, icon, labelOf) =>
    rows
      .map((row, id) => ({
        id,
        lat: row.lat,
        lng: row.lng,
        icon,
        label: labelOf(row),
      }))
      .filter(({ lat }) => lat !== undefined);
  switch (tool?.name) {
    case "along":
      return placeSpotsOf(along.places);
    case "day":
    case "loops":
      return [...roadSpotsOf(loops.wish), ...placeSpotsOf(loops.offers)];
    case "cautions":
      return numbered(cautionsOf(plan), "warning-outline", ({ text }) => text);
    case "import":
      return numbered(
        gpx.outcome?.report?.departures ?? [],
        "git-branch-outline",
        () => "The plan leaves the file's line here",
      );
    default:
      return [];
  }
}

/** How much country shows around the start of a day that is being planned. */
const DAY_METERS = 20_000;

/** While the day is planned, the map shows what it asks for, and roads enough to choose from. */
function wishBoundsOf({ tool, plan: { drawing, points }, loops: { wish } }) {
  if (tool?.name !== "day" || !points[0]) return null;
  const asked = [...drawing.line, ...drawing.markers, ...wish.rideRoads];
  return asked.length > 1
    ? boundsOf(asked)
    : boundsAround(points[0], DAY_METERS);
}

const avoidedId = (index) => `avoided ${index}`;

/** What step 1's map shows, as the canvas's props. */
export default function useMapView(editor) {
  const { plan, tool, spot, search, camera, isWide } = editor;
  const drawing = useDrawing(editor);
  const { choices, bounds } = useChoices(editor, tool?.shown);
  const avoided = plan.draft.plan.avoidRoads.map((position, index) => ({
    ...position,
    id: avoidedId(index),
    avoided: index,
    icon: "ban",
    tone: "danger",
    label: "Avoided road",
  }));
  // A phone's search covers the map, but for an empty one that asks for a tap on it.
  const isCovered =
    search && !isWide && !(editor.isSuggesting && !search.query);
  const isBare = spot && !spot.isOnLine && spot.avoided === undefined;
  // On a wide window the callout marks it.
  const tapped =
    isBare && !isWide
      ? [
          {
            id: "tapped",
            lat: spot.lat,
            lng: spot.lng,
            icon: placeIconOf(spot.kind),
            label: "Chosen place",
          },
        ]
      : [];

  return {
    drawing,
    choices,
    spots: [...avoided, ...listSpotsOf(editor), ...tapped],
    selectedSpotId:
      tapped[0]?.id ?? (spot ? avoidedId(spot.avoided) : tool?.shown),
    selectedIndex: spot?.hasHandle ? HANDLE_INDEX : tool?.marker?.index,
    dimmed: !plan.isReady,
    frame: isCovered
      ? null
      : camera.frameOf(drawing, bounds ?? wishBoundsOf(editor)),
  };
}
