import { closeSync, openSync, writeFileSync } from "node:fs";
import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";

const BLOCK_ELEMENTS = 8000;
const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };

const deltasOf = (values) =>
  values.map((value, i) => (i === 0 ? value : value - values[i - 1]));

function encode(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function writeNodes(nodes, pbf, stringId) {
  const column = (read) => deltasOf(nodes.map(read));
  const pairs = [];
  for (const { tags } of nodes) {
    for (const key in tags) pairs.push(stringId(key), stringId(tags[key]));
    pairs.push(0);
  }
  pbf.writeMessage(2, () => {
    pbf.writePackedSVarint(
      1,
      column((node) => node.id),
    );
    pbf.writePackedSVarint(
      8,
      column((node) => Math.round(node.lat * 1e7)),
    );
    pbf.writePackedSVarint(
      9,
      column((node) => Math.round(node.lng * 1e7)),
    );
    pbf.writePackedVarint(10, pairs);
  });
}

function writeIdAndTags({ id, tags }, pbf, stringId) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
  pbf.writePackedVarint(3, Object.values(tags).map(stringId));
}

function writeWays(ways, pbf, stringId) {
  for (const way of ways) {
    pbf.writeMessage(3, () => {
      writeIdAndTags(way, pbf, stringId);
      pbf.writePackedSVarint(8, deltasOf(way.refs));
    });
  }
}

function writeRelations(relations, pbf, stringId) {
  for (const relation of relations) {
    const column = (read) => relation.members.map(read);
    pbf.writeMessage(4, () => {
      writeIdAndTags(relation, pbf, stringId);
      pbf.writePackedVarint(
        8,
        column((member) => stringId(member.role)),
      );
      pbf.writePackedSVarint(9, deltasOf(column((member) => member.ref)));
      pbf.writePackedVarint(
        10,
        column((member) => MEMBER_TYPES[member.type]),
      );
    });
  }
}

/**
 * Writes an `.osm.pbf`, in the order called. A file made with `header: false`
 * can be appended to another.
 */
export default class OsmWriter {
  #fd;
  #pending = [];
  #writeGroup = null;

  constructor(file, { header = true } = {}) {
    this.#fd = openSync(file, "w");
    if (!header) return;
    this.#writeBlock("OSMHeader", (pbf) => {
      pbf.writeStringField(4, "OsmSchema-V0.6");
      pbf.writeStringField(4, "DenseNodes");
    });
  }

  node(node) {
    this.#add(writeNodes, node);
  }

  way(way) {
    this.#add(writeWays, way);
  }

  relation(relation) {
    this.#add(writeRelations, relation);
  }

  close() {
    this.#flush();
    closeSync(this.#fd);
  }

  #add(writeGroup, element) {
    const full = this.#pending.length >= BLOCK_ELEMENTS;
    if (full || writeGroup !== this.#writeGroup) this.#flush();
    this.#writeGroup = writeGroup;
    this.#pending.push(element);
  }

  #flush() {
    if (this.#pending.length === 0) return;
    const strings = [""];
    const ids = new Map();
    const stringId = (text) => {
      if (!ids.has(text)) ids.set(text, strings.push(text) - 1);
      return ids.get(text);
    };
    const group = encode((pbf) =>
      this.#writeGroup(this.#pending, pbf, stringId),
    );
    this.#writeBlock("OSMData", (pbf) => {
      pbf.writeMessage(1, () => {
        for (const text of strings) pbf.writeStringField(1, text);
      });
      pbf.writeBytesField(2, group);
    });
    this.#pending = [];
  }

  #writeBlock(type, write) {
    const raw = encode(write);
    const blob = encode((pbf) => {
      pbf.writeVarintField(2, raw.length);
      pbf.writeBytesField(3, deflateSync(raw, { level: 1 }));
    });
    const header = encode((pbf) => {
      pbf.writeStringField(1, type);
      pbf.writeVarintField(3, blob.length);
    });
    const length = Buffer.alloc(4);
    length.writeUInt32BE(header.length);
    writeFileSync(this.#fd, Buffer.concat([length, header, blob]));
  }
}
