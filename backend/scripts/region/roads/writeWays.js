import { createReadStream, createWriteStream } from "node:fs";
import { copyFile, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { driveSide } from "@rapideditor/country-coder";
import { boundsOf, distancesAlong } from "#rules";
import { GRAPHS, REGION_FILES } from "../../../src/region/files.js";
import { paceOf } from "../../../src/region/ridingTime.js";
import OsmWriter from "../osm/OsmWriter.js";
import { enginePricesOf, engineTagsOf } from "./engineTags.js";
import { renumberRestrictions } from "./restrictions.js";
import RoadTableWriter from "./RoadTableWriter.js";
import { twistyPriceOf } from "./twistiness.js";

const PROOF_ROADS = 5;
const WAY_METERS = 1500;

export const graphSourceOf = (dir, graph) => path.join(dir, `${graph}.osm.pbf`);

/** Chains of ends, each of which becomes one way: it has one price, and no turn inside it. */
function* chainsToNumber({ stretches }, staysWhole) {
  let [chain, meters] = [[], 0];
  for (const [i, { way, flow, meters: length }] of stretches.entries()) {
    chain.push(2 * i);
    meters += length;
    const next = stretches[i + 1];
    const goesOn =
      next?.way === way &&
      (staysWhole(way) || (next.flow === flow && meters < WAY_METERS));
    if (goesOn) continue;
    yield chain;
    [chain, meters] = [[], 0];
  }
}

function meanPriceOf(stretches) {
  let [price, meters] = [0, 0];
  for (const stretch of stretches) {
    price += twistyPriceOf(stretch) * stretch.meters;
    meters += stretch.meters;
  }
  return price / meters || 1;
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
 * Returns the `prices` that each graph has for each way, among other things.
 */
export default async function writeWays(mesh, { dir, found, progress }) {
  const { store } = mesh;
  const waysFile = (graph) => path.join(dir, `${graph}.ways`);
  const writers = GRAPHS.map(
    (graph) => new OsmWriter(waysFile(graph), { header: false }),
  );
  const wayNumbers = new Map(
    found.restrictions.flatMap(({ members }) => members.map((m) => [m.ref, 0])),
  );
  const table = new RoadTableWriter(path.join(dir, REGION_FILES.roads), {
    states: [...found.states],
  });
  const prices = Object.fromEntries(
    GRAPHS.map((graph) => [graph, new Float32Array(mesh.stretches.length + 1)]),
  );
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

  // A ferry's time is for its whole length, and a turn restriction names a whole way.
  const staysWhole = (way) => way.road.ferry || wayNumbers.has(way.osmId);
  for (const chain of chainsToNumber(mesh, staysWhole)) {
    const stretches = chain.map((end) => mesh.stretchOf(end));
    const [{ way }] = stretches;
    const { road, label } = way;
    const nodes = mesh.nodesOf(chain);
    const line = store.lineOf(nodes);
    const along = distancesAlong(line);
    const spots = nodes.flatMap((node, i) => {
      const hazard = found.roadHazards.get(store.ids[node]);
      return hazard ? [{ ...line[i], ...hazard }] : [];
    });
    table.addWay(++id, way, { line, spots });
    for (const stretch of stretches) stretch.id = id;
    if (wayNumbers.has(way.osmId)) wayNumbers.set(way.osmId, id);
    if (!road.ferry) noteExtent(line, along.at(-1));
    if (id % 10_000 === 0) progress(chain[0] / mesh.endCount);

    drivingSide ??= driveSide([line[0].lng, line[0].lat]) ?? "right";
    const priced = {
      road,
      label,
      flows: [...new Set([stretches[0].flow, stretches.at(-1).flow])],
      pace: road.ferry ? road.speed : paceOf(line, along, road.speed).pace,
      price: meanPriceOf(stretches),
    };
    const [tags, own] = [
      engineTagsOf(priced, drivingSide),
      enginePricesOf(priced),
    ];
    const refs = nodes.map((node) => node + 1);
    GRAPHS.forEach((graph, i) => {
      writers[i].way({ id, refs, tags: tags[graph] });
      prices[graph][id] = own[graph];
    });
  }
  table.addJunctions(mesh);
  table.addBars(mesh, found);
  table.close();
  const relations = renumberRestrictions(found.restrictions, store, wayNumbers);
  for (const writer of writers) {
    for (const relation of relations) writer.relation(relation);
    writer.close();
  }

  const nodesFile = path.join(dir, "roads.nodes");
  writeNodes(nodesFile, store, mesh.uses, found.roadNodeTags);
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
    prices,
    bounds: boundsOf(corners),
    proofLines: longest.map((road) => road.line),
  };
}
