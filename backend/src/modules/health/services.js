import { prepareRead } from "../../lib/database/index.js";

export default function createHealthService({ db }) {
  return { check: prepareRead(db, () => db("secrets").select("id")) };
}
