// Usage: node frontend/scripts/buildWeb.js [OUT_DIR]
const fs = require("node:fs/promises");
const path = require("node:path");
const { promisify } = require("node:util");
const zlib = require("node:zlib");
const { APP_DIR, expo } = require("./expo");
const { subsetIcons } = require("./subsetIcons");

const ICON_DIR = path.join(APP_DIR, "build");
const COMPRESSIBLE = /\.(html|js|css|json|ttf|svg|ico)$/;
const ENCODERS = {
  br: promisify(zlib.brotliCompress),
  gz: (bytes) => promisify(zlib.gzip)(bytes, { level: 9 }),
};

async function precompress(folder) {
  const names = await fs.readdir(folder, { recursive: true });
  const files = names
    .filter((name) => COMPRESSIBLE.test(name))
    .map((name) => path.join(folder, name));
  await Promise.all(
    files.flatMap((file) =>
      Object.entries(ENCODERS).map(async ([suffix, encode]) =>
        fs.writeFile(
          `${file}.${suffix}`,
          await encode(await fs.readFile(file)),
        ),
      ),
    ),
  );
}

/** Builds beside `outDir`, so that a failure leaves the last build in place. */
async function buildWeb(outDir) {
  const draft = `${outDir}.${process.pid}`;
  try {
    await subsetIcons(ICON_DIR);
    expo(["export", "--platform", "web", "--output-dir", draft], {
      env: { WEB_BASE_PATH: "/app", NODE_ENV: "production", ICON_DIR },
    });
    await precompress(draft);
    await fs.rm(outDir, { recursive: true, force: true });
    await fs.rename(draft, outDir);
  } finally {
    await fs.rm(draft, { recursive: true, force: true });
  }
}

buildWeb(path.resolve(process.argv[2] ?? path.join(APP_DIR, "dist"))).catch(
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
