import { distancesAlong, encodePolyline } from "#rules";
import {
  LINK_COLUMNS,
  LINK_FLAGS,
  NETWORK_SCHEMA,
  cellOf,
  networkFileOf,
} from "../../../src/region/network.js";
import { rideProfile, totalAt } from "../../../src/region/ridingTime.js";
import { NodeStore } from "../osm/NodeStore.js";
import openScratchDatabase from "../scratchDatabase.js";
import Carriageways from "./Carriageways.js";
import {
  chainsOf,
  piecesOf,
  runOfPiece,
  withoutShortDeadEnds,
} from "./pieces.js";
import { takeSpooledRoads } from "./roadSpool.js";

/** No bend can be seen at a line's two ends. They are taken to be like the rest. */
const UNSEEN_METERS = 80;

function lineOfChain(chain, nodes) {
  const runs = chain.map(({ piece, from }) =>
    from === piece.a ? runOfPiece(piece) : runOfPiece(piece).reverse(),
  );
  return nodes.lineOf([chain[0].from, ...runs.flatMap((run) => run.slice(1))]);
}

/** A chain's `LINK_SUMS`. It is ridden whole, since a bend may span two pieces. */
function sumsOf(pieces, line) {
  const along = distancesAlong(line);
  let meters = 0;
  const spans = pieces.map(({ road, meters: length }) => ({
    road,
    from: meters,
    to: (meters += length),
  }));
  let at = 0;
  const profile = rideProfile(line, along, (ridden) => {
    while (at < spans.length - 1 && spans[at].to <= ridden) at++;
    return spans[at].road.speed;
  });
  const bendsTo = (end) => totalAt(profile.bendMeters, end);
  const sums = { meters, bendMeters: 0, dullMeters: 0, direct: 0, twisty: 0 };
  for (const { road, from, to } of spans) {
    sums.bendMeters += ((bendsTo(to) - bendsTo(from)) * road.bendPercent) / 100;
    sums.dullMeters += ((to - from) * road.dullPercent) / 100;
    sums.direct += ((to - from) * road.direct) / 1000;
    sums.twisty += ((to - from) * road.twisty) / 1000;
  }
  sums.bendMeters *= meters / Math.max(meters - UNSEEN_METERS, meters / 2);
  return { ...sums, seconds: totalAt(profile.seconds, meters) };
}

/** @returns {import("../../../src/region/network.js").Link} */
function linkOf(id, chain, line) {
  const pieces = chain.map(({ piece }) => piece);
  return {
    id,
    a: chain[0].from,
    b: chain.at(-1).to,
    aLat: line[0].lat,
    aLng: line[0].lng,
    bLat: line.at(-1).lat,
    bLng: line.at(-1).lng,
    flags: pieces.reduce((all, { road }) => all | road.flags, 0),
    ways: JSON.stringify([...new Set(pieces.map(({ road }) => road.way))]),
    twin: null,
    ...sumsOf(pieces, line),
  };
}

/** Writes the network that loops are searched on, from the spooled roads. */
export default function buildNetwork({ dir, found }) {
  const nodes = new NodeStore(found.nodes);
  const blocked = new Set();
  for (const [id, { access }] of found.roadNodeTags)
    if (access === "no") blocked.add(nodes.indexOf(id));
  const pieces = withoutShortDeadEnds(
    piecesOf(takeSpooledRoads(dir), nodes, blocked),
  );

  const db = openScratchDatabase(networkFileOf(dir), NETWORK_SCHEMA);
  const addLink = db.prepare(
    `INSERT INTO links VALUES (?, ?, ${LINK_COLUMNS.map((name) => `@${name}`)})`,
  );
  const addLine = db.prepare("INSERT INTO lines VALUES (?, ?)");
  const carriageways = new Carriageways();
  let id = 0;
  for (const chain of chainsOf(pieces)) {
    const line = lineOfChain(chain, nodes);
    const link = linkOf(++id, chain, line);
    const isLane = Number(chain.every(({ piece }) => piece.road.isLane));
    const cell = cellOf(line[line.length >> 1]);
    const polyline = encodePolyline(line);
    addLink.run(isLane, cell, link);
    addLine.run(id, polyline);
    if (link.flags & LINK_FLAGS.oneway)
      carriageways.add({ isLane, cell, id, polyline }, line);
  }
  const setTwin = db.prepare(
    "UPDATE links SET twin = @twin WHERE isLane = @isLane AND cell = @cell AND id = @id",
  );
  for (const link of carriageways.twinned()) setTwin.run(link);
  db.exec("COMMIT");
  db.close();
  return { links: id };
}
