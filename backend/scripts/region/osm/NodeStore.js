import { indexAtMost } from "#rules";

const CHUNK = 1 << 18;
const SCALE = 1e7;

const shared = (Type, length) =>
  new Type(new SharedArrayBuffer(length * Type.BYTES_PER_ELEMENT));

/** Gathers node positions in any order, for a `NodeStore`. */
export class NodeCollector {
  #chunks = [];
  #count = 0;
  #lastId = -Infinity;
  #sorted = true;

  add(id, lat, lng) {
    const at = this.#count++ % CHUNK;
    if (at === 0) {
      this.#chunks.push([new Float64Array(CHUNK), new Int32Array(2 * CHUNK)]);
    }
    const [ids, positions] = this.#chunks[this.#chunks.length - 1];
    ids[at] = id;
    positions[2 * at] = Math.round(lat * SCALE);
    positions[2 * at + 1] = Math.round(lng * SCALE);
    if (id < this.#lastId) this.#sorted = false;
    this.#lastId = id;
  }

  /** The columns, ordered by id, in memory that worker threads share. */
  finish() {
    const ids = shared(Float64Array, this.#count);
    const positions = shared(Int32Array, 2 * this.#count);
    for (let at = 0; at < this.#count; at += CHUNK) {
      const [someIds, somePositions] = this.#chunks.shift();
      const length = Math.min(CHUNK, this.#count - at);
      ids.set(someIds.subarray(0, length), at);
      positions.set(somePositions.subarray(0, 2 * length), 2 * at);
    }
    if (!this.#sorted) {
      const [oldIds, oldPositions] = [ids.slice(), positions.slice()];
      ids.sort();
      oldIds.forEach((id, old) => {
        const at = indexAtMost(ids, id);
        positions[2 * at] = oldPositions[2 * old];
        positions[2 * at + 1] = oldPositions[2 * old + 1];
      });
    }
    return { ids, positions };
  }
}

/** Every node's position, at 16 bytes each. */
export class NodeStore {
  #last = 0;

  constructor({ ids, positions }) {
    this.ids = ids;
    this.positions = positions;
  }

  /** A node's place in the store, or -1 when the extract lacks it. */
  indexOf(id) {
    const next = this.#last + 1;
    this.#last = this.ids[next] === id ? next : indexAtMost(this.ids, id);
    return this.ids[this.#last] === id ? this.#last : -1;
  }

  pointAt(index) {
    return {
      lat: this.positions[2 * index] / SCALE,
      lng: this.positions[2 * index + 1] / SCALE,
    };
  }

  /** A way's unbroken runs of known nodes, as indexes. An extract's edge cuts ways. */
  runsOf(refs) {
    const runs = [[]];
    for (const ref of refs) {
      const index = this.indexOf(ref);
      if (index >= 0) runs[runs.length - 1].push(index);
      else runs.push([]);
    }
    return runs.filter((run) => run.length > 1);
  }

  lineOf(run) {
    return run.map((index) => this.pointAt(index));
  }

  linesOf(refs) {
    return this.runsOf(refs).map((run) => this.lineOf(run));
  }
}
