import { open } from "node:fs/promises";
import { inflateSync } from "node:zlib";
import { PbfReader } from "pbf";
import ImportError from "../ImportError.js";

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

const NOT_PBF =
  "This is not an OpenStreetMap .osm.pbf file. Convert an XML extract with `osmium cat IN.osm -o OUT.osm.pbf`.";
const CUT_OFF = "The file is cut off. Download it again.";
const DAMAGED = "The file is damaged. Download it again.";

/** Reads a length-delimited field as a message of its own, which cannot overrun. */
export const messageOf = (pbf) => new PbfReader(pbf.readBytes());

function parseHeader(bytes, fault) {
  const header = {};
  const pbf = new PbfReader(bytes);
  for (let field; (field = pbf.nextField());) {
    if (field === 1) header.type = pbf.readString();
    else if (field === 3) header.size = pbf.readVarint();
  }
  if (!(header.size <= MAX_BLOCK_BYTES)) throw new ImportError(fault);
  return header;
}

function unpack(bytes) {
  const pbf = new PbfReader(bytes);
  for (let field; (field = pbf.nextField());) {
    if (field === 1) return pbf.readBytes();
    if (field === 3) {
      return inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
    }
    if (field >= 4 && field <= 7) {
      throw new ImportError(
        "The file is not compressed with zlib. Rewrite it with `osmium cat IN.osm.pbf -o OUT.osm.pbf`.",
      );
    }
  }
  throw new Error("Empty block");
}

/** A decoder's fault as a message for the operator. The system's own errors pass through. */
export const asImportError = (error) =>
  error instanceof ImportError || error.syscall
    ? error
    : new ImportError(DAMAGED, { cause: error });

/** Yields a PBF file's blocks as `{type, bytes, share}`, `share` being how far in it is. */
export async function* readBlocks(file) {
  const handle = await open(file);
  try {
    const { size } = await handle.stat();
    if (size === 0) throw new ImportError("The file is empty.");
    let position = 0;
    const take = async (length, shortMessage) => {
      if (position + length > size) throw new ImportError(shortMessage);
      const bytes = Buffer.allocUnsafe(length);
      await handle.read(bytes, 0, length, position);
      position += length;
      return bytes;
    };
    while (position < size) {
      const first = position === 0;
      const fault = first ? NOT_PBF : DAMAGED;
      const length = (await take(4, first ? NOT_PBF : CUT_OFF)).readUInt32BE();
      if (length > MAX_HEADER_BYTES) throw new ImportError(fault);
      const headerBytes = await take(length, CUT_OFF);
      const header = parseHeader(headerBytes, fault);
      if (first && header.type !== "OSMHeader") throw new ImportError(NOT_PBF);
      const packed = await take(header.size, CUT_OFF);
      const bytes = unpack(packed);
      yield { type: header.type, bytes, share: position / size };
    }
  } finally {
    await handle.close();
  }
}
