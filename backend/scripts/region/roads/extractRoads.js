import { createReadStream, createWriteStream } from "node:fs";
import { copyFile, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { driveSide } from "@rapideditor/country-coder";
import { boundsOf, distancesAlong } from "#rules";
import { GRAPHS, REGION_FILES } from "../../../src/region/files.js";
import { paceOf } from "../../../src/region/ridingTime.js";
import ImportError from "../ImportError.js";
import { NodeStore } from "../osm/NodeStore.js";
import OsmWriter from "../osm/OsmWriter.js";
import readOsm from "../osm/readOsm.js";
import readCountryside from "./countryside.js";
import { engineTagsOf } from "./engineTags.js";
import { renumberRestrictions } from "./restrictions.js";
import RoadTableWriter from "./RoadTableWriter.js";
import { ferrySpeedOf, roadOf } from "./roadTags.js";
import { twistyCostOf } from "./twistiness.js";

const PROOF_ROADS = 5;
const PART_METERS = 1500;

export const graphSourceOf = (dir, graph) => path.join(dir, `${graph}.osm.pbf`);

/** A long road in parts, so that each is judged by its own bends. */
function partsOf(run, nodes) {
  const along = distancesAlong(nodes.lineOf(run));
  const parts = [];
  let first = 0;
  for (let i = 1; i < run.length; i++) {
    const isLong =
      along[i] - along[first] > PART_METERS &&
      along.at(-1) - along[i] > PART_METERS / 2;
    if (!isLong && i < run.length - 1) continue;
    parts.push(run.slice(first, i + 1));
    first = i;
  }
  return parts;
}

function writeNodes(file, nodes, used, roadNodeTags) {
  const writer = new OsmWriter(file);
  used.forEach((isUsed, index) => {
    if (!isUsed) return;
    const { lat, lng } = nodes.pointAt(index);
    const tags = roadNodeTags.get(nodes.ids[index]);
    writer.node({ id: index + 1, lat, lng, tags });
  });
  writer.close();
}

/**
 * Writes the roads that a motorcycle may use as one sorted PBF for each graph,
 * with ways numbered from 1, and the road table that those numbers index.
 * `onRoad({id, run, road, tags, twistyCost})` hears of each way as it is written.
 */
export default async function extractRoads({
  file,
  dir,
  found,
  progress,
  onRoad,
}) {
  const nodes = new NodeStore(found.nodes);
  const { lowland, isBuiltUp } = await readCountryside(
    file,
    nodes,
    found.settlements,
  );
  const used = new Uint8Array(nodes.ids.length);
  const waysFile = (graph) => path.join(dir, `${graph}.ways`);
  const writers = GRAPHS.map(
    (graph) => new OsmWriter(waysFile(graph), { header: false }),
  );
  const wayNumbers = new Map(
    found.restrictions.flatMap(({ members }) => members.map((m) => [m.ref, 0])),
  );
  const tollBooths = new Set(
    [...found.roadNodeTags].flatMap(([id, tags]) =>
      tags.barrier === "toll_booth" ? [id] : [],
    ),
  );
  const table = new RoadTableWriter(path.join(dir, REGION_FILES.roads), {
    states: [...found.states],
    lowland,
  });
  let id = 0;
  let corners = [];
  let longest = [];
  let drivingSide;

  function noteExtent(line, meters) {
    const [west, south, east, north] = boundsOf([...corners, ...line]);
    corners = [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ];
    if (longest.length === PROOF_ROADS && meters <= longest.at(-1).meters)
      return;
    longest = [...longest, { meters, line }]
      .sort((a, b) => b.meters - a.meters)
      .slice(0, PROOF_ROADS);
  }

  function addRoad(way, road, run) {
    const line = nodes.lineOf(run);
    const along = distancesAlong(line);
    const meters = along.at(-1);
    const speed = road.ferry ? ferrySpeedOf(way.tags, meters) : road.speed;
    const spots = run.flatMap((index, i) => {
      const hazard = found.roadHazards.get(nodes.ids[index]);
      return hazard ? [{ ...line[i], ...hazard }] : [];
    });
    table.add(++id, road, way.tags, { line, speed, spots });
    if (wayNumbers.has(way.id)) wayNumbers.set(way.id, id);
    if (!road.ferry) noteExtent(line, meters);
    for (const index of run) used[index] = 1;

    drivingSide ??= driveSide([line[0].lng, line[0].lat]) ?? "right";
    const { pace, bendShare } = road.ferry
      ? { pace: speed, bendShare: 0 }
      : paceOf(line, along, speed);
    const twistyCost = twistyCostOf(road, bendShare, {
      lowland,
      isBuiltUp: isBuiltUp(road, run),
    });
    const tags = engineTagsOf(road, way.tags, {
      pace,
      twistyCost,
      drivingSide,
    });
    const refs = run.map((index) => index + 1);
    GRAPHS.forEach((graph, i) =>
      writers[i].way({ id, refs, tags: tags[graph] }),
    );
    const ford = road.ford || spots.some((spot) => spot.ford);
    const dated = [road, ...spots].some(({ closures }) => closures.length > 0);
    onRoad?.({ id, run, road: { ...road, ford, dated }, tags, twistyCost });
  }

  await readOsm(file, {
    progress,
    way(way) {
      const road = roadOf(way.tags);
      if (!road) return;
      road.toll ||=
        way.tags.toll !== "no" && way.refs.some((ref) => tollBooths.has(ref));
      // A ferry's time is for its whole length, and a turn restriction names a whole way.
      const staysWhole = road.ferry || wayNumbers.has(way.id);
      for (const run of nodes.runsOf(way.refs)) {
        for (const part of staysWhole ? [run] : partsOf(run, nodes))
          addRoad(way, road, part);
      }
    },
  });
  table.close();
  const relations = renumberRestrictions(found.restrictions, nodes, wayNumbers);
  for (const writer of writers) {
    for (const relation of relations) writer.relation(relation);
    writer.close();
  }
  if (longest.length === 0) {
    throw new ImportError(
      "The extract has no roads that a motorcycle may use.",
    );
  }

  const nodesFile = path.join(dir, "roads.nodes");
  writeNodes(nodesFile, nodes, used, found.roadNodeTags);
  for (const graph of GRAPHS) {
    await copyFile(nodesFile, graphSourceOf(dir, graph));
    await pipeline(
      createReadStream(waysFile(graph)),
      createWriteStream(graphSourceOf(dir, graph), { flags: "a" }),
    );
    await rm(waysFile(graph));
  }
  await rm(nodesFile);
  return {
    bounds: boundsOf(corners),
    proofLines: longest.map((road) => road.line),
  };
}
