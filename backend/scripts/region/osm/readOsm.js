import { PbfReader } from "pbf";
import ImportError from "../ImportError.js";
import { messageOf, readBlocks } from "./blocks.js";

const MEMBER_TYPES = ["node", "way", "relation"];
const KNOWN_FEATURES = ["OsmSchema-V0.6", "DenseNodes"];
const NO_TAGS = Object.freeze({});

function packed(pbf) {
  const values = [];
  const list = messageOf(pbf);
  while (list.pos < list.length) values.push(list.readVarint());
  return values;
}

function packedDeltas(pbf) {
  const values = [];
  const list = messageOf(pbf);
  for (let value = 0; list.pos < list.length;) {
    values.push((value += list.readSVarint()));
  }
  return values;
}

function parseFileHeader(pbf) {
  let bounds = null;
  for (let field; (field = pbf.nextField());) {
    if (field === 1) {
      const box = messageOf(pbf);
      const sides = [];
      for (let side; (side = box.nextField());) {
        if (side <= 4) sides[side] = box.readSVarint() / 1e9;
      }
      bounds = [sides[1], sides[4], sides[2], sides[3]];
    } else if (field === 4) {
      const feature = pbf.readString();
      if (!KNOWN_FEATURES.includes(feature)) {
        throw new ImportError(
          `The file needs "${feature}", which a plain extract does not. For a history file, run \`osmium time-filter\` first.`,
        );
      }
    }
  }
  return bounds;
}

function parseBlock(pbf) {
  const block = { strings: [], groups: [], unit: 100, lat0: 0, lng0: 0 };
  for (let field; (field = pbf.nextField());) {
    if (field === 1) {
      const table = messageOf(pbf);
      while (table.nextField()) {
        block.strings.push(Buffer.from(table.readBytes()).toString());
      }
    } else if (field === 2) block.groups.push(messageOf(pbf));
    else if (field === 17) block.unit = pbf.readVarint();
    else if (field === 19) block.lat0 = pbf.readVarint(true);
    else if (field === 20) block.lng0 = pbf.readVarint(true);
  }
  return block;
}

function tagsOf(keys, values, { strings }) {
  if (keys.length === 0) return NO_TAGS;
  const tags = {};
  keys.forEach((key, i) => (tags[strings[key]] = strings[values[i]] ?? ""));
  return tags;
}

function emitNode(id, rawLat, rawLng, tags, block, on) {
  const lat = (block.lat0 + block.unit * rawLat) / 1e9;
  const lng = (block.lng0 + block.unit * rawLng) / 1e9;
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    throw new Error("Node off the globe");
  }
  on.position?.(id, lat, lng);
  if (tags !== NO_TAGS) on.taggedNode?.({ id, lat, lng, tags });
}

function parseDenseNodes(pbf, block, on) {
  const columns = {};
  let pairs = [];
  for (let field; (field = pbf.nextField());) {
    if (field === 10) pairs = packed(pbf);
    else if (field !== 5) columns[field] = packedDeltas(pbf);
  }
  const { 1: ids = [], 8: lats, 9: lngs } = columns;
  for (let i = 0, at = 0; i < ids.length; i++, at++) {
    let tags = NO_TAGS;
    for (; pairs[at]; at += 2) {
      if (tags === NO_TAGS) tags = {};
      tags[block.strings[pairs[at]]] = block.strings[pairs[at + 1]] ?? "";
    }
    emitNode(ids[i], lats[i], lngs[i], tags, block, on);
  }
}

/** The id and tags that nodes, ways and relations share; `readOwn` takes fields 8 to 10. */
function parseElement(pbf, block, readId, readOwn) {
  let [id, keys, values] = [0, [], []];
  const own = [];
  for (let field; (field = pbf.nextField());) {
    if (field === 1) id = readId();
    else if (field === 2) keys = packed(pbf);
    else if (field === 3) values = packed(pbf);
    else if (field >= 8 && field <= 10) own[field - 8] = readOwn(field);
  }
  return { id, tags: tagsOf(keys, values, block), own };
}

function parseNode(pbf, block, on) {
  const signed = () => pbf.readSVarint();
  const { id, tags, own } = parseElement(pbf, block, signed, signed);
  emitNode(id, own[0], own[1], tags, block, on);
}

function parseWay(pbf, block, on) {
  const { id, tags, own } = parseElement(
    pbf,
    block,
    () => pbf.readVarint(true),
    () => packedDeltas(pbf),
  );
  on.way({ id, tags, refs: own[0] ?? [] });
}

function parseRelation(pbf, block, on) {
  const { id, tags, own } = parseElement(
    pbf,
    block,
    () => pbf.readVarint(true),
    (field) => (field === 9 ? packedDeltas(pbf) : packed(pbf)),
  );
  const [roles = [], refs = [], types = []] = own;
  const members = refs.map((ref, i) => ({
    ref,
    type: MEMBER_TYPES[types[i]],
    role: block.strings[roles[i]] ?? "",
  }));
  on.relation({ id, tags, members });
}

/**
 * Streams an `.osm.pbf` to the listeners given: `bounds(box)`,
 * `position(id, lat, lng)` for every node, `taggedNode`, `way`, `relation` and
 * `progress(share)`.
 */
export default async function readOsm(file, on) {
  const wantsNodes = on.position || on.taggedNode;
  const parsers = [
    null,
    wantsNodes && parseNode,
    wantsNodes && parseDenseNodes,
    on.way && parseWay,
    on.relation && parseRelation,
  ];
  for await (const { type, bytes, share } of readBlocks(file)) {
    const pbf = new PbfReader(bytes);
    if (type === "OSMHeader") {
      const bounds = parseFileHeader(pbf);
      if (bounds) on.bounds?.(bounds);
    } else if (type === "OSMData") {
      const block = parseBlock(pbf);
      for (const group of block.groups) {
        for (let field; (field = group.nextField());) {
          if (parsers[field]) parsers[field](messageOf(group), block, on);
        }
      }
    }
    on.progress?.(share);
  }
}
