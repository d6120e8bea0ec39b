/** A failed import whose message tells the operator the cause. */
export default class ImportError extends Error {
  name = "ImportError";
}
