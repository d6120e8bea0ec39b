import { encodePolyline } from "#rules";
import {
  LINK_COLUMNS,
  LINK_FLAGS,
  LINK_SUMS,
  NETWORK_SCHEMA,
  cellOf,
  networkFileOf,
  waysOf,
} from "../../../src/region/network.js";
import { kindsOf } from "../roads/twistiness.js";
import openScratchDatabase from "../scratchDatabase.js";
import Carriageways from "./Carriageways.js";
import chainsOfLinks from "./chains.js";

/** How much a metre of each kind of road takes from a ride. The worst that applies counts. One-way roads are mostly dual carriageways. */
const DULLNESS = { street: 10, motorway: 2, oneway: 2, town: 1 };

const flowOf = ({ way, flow }) => (way.road.roundabout ? -flow : flow);

/** A link's `flags` and `LINK_SUMS`. */
function figuresOf(stretches, prices) {
  const link = Object.fromEntries(
    ["flags", ...LINK_SUMS].map((name) => [name, 0]),
  );
  stretches.forEach((stretch, i) => {
    const { way, meters, id } = stretch;
    const kinds = Object.assign(kindsOf(stretch), {
      oneway: way.road.oneway !== "no",
      motorway: way.road.motorway,
      toll: way.road.toll,
      dated: way.road.closures.length > 0,
    });
    const dull = Object.keys(DULLNESS).find((kind) => kinds[kind]);
    for (const kind in LINK_FLAGS)
      if (kinds[kind]) link.flags |= LINK_FLAGS[kind];
    link.meters += meters;
    link.seconds += stretch.seconds;
    link.bendMeters += kinds.open ? stretch.bendMeters : 0;
    link.laneMeters += (kinds.lane + kinds.narrow) * meters;
    link.dullMeters += dull ? DULLNESS[dull] * meters : 0;
    link.turns +=
      i > 0 && stretches[i - 1].flow !== stretch.flow && flowOf(stretch) > 0;
    link.direct += prices.direct[id] * meters;
    link.twisty += prices.twisty[id] * meters;
  });
  return link;
}

/** By link, each `[junction, link]` that a restriction forbids turning into. Those by way of a third road are left to the router. */
function bansOf(mesh, chains, restrictions) {
  const linkAt = new Int32Array(mesh.endCount);
  chains.forEach((chain, i) => {
    linkAt[chain[0]] = linkAt[chain.at(-1) ^ 1] = i + 1;
  });
  const bans = new Map();
  for (const { restriction, members } of restrictions) {
    const via = members.find(({ role }) => role === "via");
    if (via?.type !== "node") continue;
    const node = mesh.store.indexOf(via.ref);
    const ends = mesh.endsAt(node).filter((end) => linkAt[end]);
    const has = (end, role) =>
      members.some(
        (each) =>
          each.role === role && each.ref === mesh.stretchOf(end).way.osmId,
      );
    const banned = ends
      .filter((end) => has(end, "to") === restriction.startsWith("no_"))
      .map((end) => [node, linkAt[end]]);
    for (const end of ends.filter((each) => has(each, "from")))
      bans.set(linkAt[end], [...(bans.get(linkAt[end]) ?? []), ...banned]);
  }
  return bans;
}

/** Writes the network that loops are searched on. `prices` are each graph's, by way. */
export default function buildNetwork(mesh, { dir, found, prices }) {
  const chains = chainsOfLinks(mesh, found);
  const bans = bansOf(mesh, chains, found.restrictions);
  const hasDatedGate = (node) =>
    found.roadHazards.get(mesh.store.ids[node])?.closures.length > 0;

  const db = openScratchDatabase(networkFileOf(dir), NETWORK_SCHEMA);
  const addLink = db.prepare(
    `INSERT INTO links VALUES (?, ?, ${LINK_COLUMNS.map((name) => `@${name}`)})`,
  );
  const addLine = db.prepare("INSERT INTO lines VALUES (?, ?)");
  const carriageways = new Carriageways();
  chains.forEach((chain, i) => {
    const id = i + 1;
    const stretches = chain.map((end) => mesh.stretchOf(end));
    const nodes = mesh.nodesOf(chain);
    const line = mesh.store.lineOf(nodes);
    /** @type {import("../../../src/region/network.js").Link} */
    const link = {
      id,
      a: nodes[0],
      b: nodes.at(-1),
      aLat: line[0].lat,
      aLng: line[0].lng,
      bLat: line.at(-1).lat,
      bLng: line.at(-1).lng,
      aFlow: flowOf(stretches[0]),
      bFlow: flowOf(stretches.at(-1)),
      bans: bans.has(id) ? JSON.stringify(bans.get(id)) : null,
      ways: JSON.stringify([
        ...new Set(stretches.map((stretch) => stretch.id)),
      ]),
      twin: null,
      ...figuresOf(stretches, prices),
    };
    if (nodes.some(hasDatedGate)) link.flags |= LINK_FLAGS.dated;
    const isLane = Number(
      stretches.every(({ way }) => way.road.roadClass === "unclassified"),
    );
    const cell = cellOf(line[line.length >> 1]);
    const polyline = encodePolyline(line);
    addLink.run(isLane, cell, link);
    addLine.run(id, polyline);
    if (link.flags & LINK_FLAGS.oneway)
      carriageways.add(
        { isLane, cell, id, polyline, ways: waysOf(link) },
        line,
      );
  });
  const setTwin = db.prepare(
    "UPDATE links SET twin = @twin WHERE isLane = @isLane AND cell = @cell AND id = @id",
  );
  const addSides = db.prepare(
    "INSERT OR IGNORE INTO carriageways VALUES (@way, @other), (@other, @way)",
  );
  for (const { twin, ...link } of carriageways.twinned()) {
    setTwin.run({ ...link, twin: twin.id });
    for (const way of link.ways)
      for (const other of twin.ways) addSides.run({ way, other });
  }
  db.exec("COMMIT");
  db.close();
}
