import { runInContext } from "node:vm";
import { TestEnvironment } from "jest-environment-node";

// None of these may be one that tests replace, as fake timers do `Date`.
const HOT_GLOBALS =
  "Math, Number, Object, Array, Map, Set, String, Boolean, JSON, Symbol, Float64Array, Uint8Array";

/**
 * Jest runs a test file in a `vm` context, where each use of a global is a call
 * into Node's C++. That makes geometry several times slower than in the server.
 * Constants of the same names are found first, at no cost.
 */
export default class QuickGlobalsEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    runInContext(`const { ${HOT_GLOBALS} } = globalThis;`, this.getVmContext());
  }
}
