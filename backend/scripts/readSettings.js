import path from "node:path";
import dotenv from "dotenv";
import { loadConfig } from "../src/config/settings.js";

const NAMES_A_SERVER = ["PUBLIC_URL", "PORT", "DATA_DIR", "DATABASE_URL"];

const load = (file) =>
  dotenv.config({
    path: path.resolve(process.env.INIT_CWD ?? "", file),
    quiet: true,
  });

function loadOrRefuse(file) {
  const { error } = load(file);
  if (!error) return;
  const cure = error.code === "EACCES" ? " Run this with sudo." : "";
  throw new Error(`Can't read the settings in ${file} (${error.code}).${cure}`);
}

/**
 * The settings in the environment, and in SETTINGS_FILE or else the `.env` file
 * where the command was typed. `fallbackFile` is read if those name no server.
 */
export default function readSettings(fallbackFile) {
  const { env } = process;
  if (env.SETTINGS_FILE) loadOrRefuse(env.SETTINGS_FILE);
  else load(".env");
  if (fallbackFile && !NAMES_A_SERVER.some((name) => env[name]))
    loadOrRefuse(fallbackFile);
  return loadConfig(env);
}
