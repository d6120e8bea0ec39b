import path from "node:path";
import dotenv from "dotenv";
import { loadConfig } from "../src/config/settings.js";

/** The settings in the environment, and in the `.env` file where the command was typed. */
export default function readSettings() {
  dotenv.config({
    path: path.resolve(process.env.INIT_CWD ?? "", ".env"),
    quiet: true,
  });
  return loadConfig(process.env);
}
