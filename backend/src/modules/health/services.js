import { prepareRead } from "../../lib/database/index.js";

export const USES = ["db"];

export default function createHealthService({ db }) {
  return { check: prepareRead(db, () => db("secrets").select("id")) };
}
