import {
  boundsOf,
  distancesAlong,
  encodePolyline,
  pointAlong,
  simplifyLine,
} from "#rules";
import { foldWords } from "../../../src/region/folding.js";
import {
  KINDS,
  WAYSIDE_KINDS,
  isSettlement,
} from "../../../src/region/placeKinds.js";
import { tidyName } from "../../../src/region/placeNames.js";
import Settlements from "../../../src/region/Settlements.js";
import { NodeStore } from "../osm/NodeStore.js";
import readOsm from "../osm/readOsm.js";
import { valuesOf } from "../osm/tagValues.js";
import { roadClassOf } from "../roads/roadTags.js";
import { contactOf } from "./contactTags.js";
import {
  addressOf,
  hoursOf,
  isPlaceOfInterest,
  namedPlaceOf,
  otherNamesOf,
  postcodeOf,
  streetOf,
} from "./placeTags.js";
import createWholeRoads from "./wholeRoads.js";

// Copies of one name are merged within a cell of this many degrees. A street's
// ways are merged throughout its town.
const SAME_PLACE_DEGREES = 0.003;
const SAME_SETTLEMENT_DEGREES = 0.1;
const STEPS_PER_STRETCH = 24;

function middleOf(line) {
  const [west, south, east, north] = boundsOf(line);
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Fills the `found`, `streets` and `roads` tables with every place as the extract has it. */
export default async function collectPlaces(db, { file, found, progress }) {
  const nodes = new NodeStore(found.nodes);
  const settlements = new Settlements(found.settlements);
  const settlementNames = new Set(found.settlements.map(({ name }) => name));
  const insertPlace = db.prepare(
    "INSERT INTO found VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
  );
  const insertStreet = db.prepare(
    "INSERT INTO streets VALUES (NULL, ?, ?, ?, ?, ?, ?, ?)",
  );
  const wholeRoads = createWholeRoads(db, settlements);
  const areaTags = new Map(
    found.areas.map(({ tags, ways }) => [
      ways.find((way) => way.role !== "inner")?.ref,
      tags,
    ]),
  );

  /** A place's town as `{name, within}`, and the `nearest`, which may be another. */
  function townOf({ kind, name, point, tags }) {
    if (kind === "city" || kind === "town") return { name: "" };
    const nearest = settlements.around(point, isSettlement(kind) && name);
    const tagged = !isSettlement(kind) && tags["addr:city"];
    const standsApart = kind === "village" || kind === "hamlet";
    return {
      name: tidyName(tagged || nearest?.name || ""),
      within: tagged || (nearest?.within && !standsApart),
      nearest: nearest?.name,
    };
  }

  function add(place) {
    const { kind, point, tags, aliases = [], weight = 0 } = place;
    const name = tidyName(place.name);
    if (!name) return;
    const settlement = isSettlement(kind);
    const town = townOf({ ...place, name });
    const degrees = settlement ? SAME_SETTLEMENT_DEGREES : SAME_PLACE_DEGREES;
    const cell = `${Math.round(point.lat / degrees)} ${Math.round(point.lng / degrees)}`;
    const sameAs =
      {
        postcode: () => foldWords(name).join(""),
        street: () => `${name}|${town.name}`,
      }[kind]?.() ?? `${name}|${cell}`;
    const postcode = settlement || kind === "postcode" ? "" : postcodeOf(tags);
    insertPlace.run(
      `${kind}|${sameAs}`,
      weight,
      KINDS[kind].importance +
        Math.log10(1 + (parseInt(tags.population) || 0)) / 10 || 0,
      kind,
      name,
      aliases.join("\n"),
      place.typeWords ?? "",
      tidyName(addressOf(tags) ?? streetOf(tags) ?? ""),
      town.name,
      town.within ? 1 : 0,
      [postcode, town.nearest].join(" "),
      WAYSIDE_KINDS.includes(kind) ? hoursOf(tags) : null,
      place.phone,
      place.website,
      point.lat,
      point.lng,
    );
  }

  function addPlaces(tags, point, weight) {
    const named = namedPlaceOf(tags);
    if (named) {
      // A town's phone number is its council's.
      const contact = isSettlement(named.kind) ? {} : contactOf(tags);
      const aliases = otherNamesOf(tags);
      add({ ...named, ...contact, point, tags, aliases, weight });
    }
    const address = addressOf(tags);
    if (address) add({ kind: "address", name: address, point, tags });
    for (const postcode of valuesOf(postcodeOf(tags))) {
      add({ kind: "postcode", name: postcode.toUpperCase(), point, tags });
    }
  }

  function addStreet(tags, line) {
    const name = tidyName(tags.name ?? tags.ref);
    const along = distancesAlong(line);
    const meters = along.at(-1);
    const aliases = [...otherNamesOf(tags), ...valuesOf(tags.ref)];
    const point = pointAlong(line, meters / 2, along);
    add({ kind: "street", name, point, tags, aliases, weight: meters });
    wholeRoads.add(tags, { line, middle: point, meters });
    // Short stretches have small boxes, so that naming a pin reads few of them.
    const shape = name ? simplifyLine(line, 8) : [];
    for (let i = 0; i < shape.length - 1; i += STEPS_PER_STRETCH) {
      const stretch = shape.slice(i, i + STEPS_PER_STRETCH + 1);
      const [west, south, east, north] = boundsOf(stretch);
      insertStreet.run(
        west,
        east,
        south,
        north,
        name,
        tags.ref,
        encodePolyline(stretch),
      );
    }
  }

  const passes = [];
  const isOnRoad = new Uint8Array(nodes.ids.length);

  /** A pass is offered as a road to ride, so one that only a path crosses is a sight. */
  function addPass({ id, tags, ...point }) {
    const onFoot = { ...tags, mountain_pass: "no", natural: "saddle" };
    addPlaces(isOnRoad[nodes.indexOf(id)] ? tags : onFoot, point, 1);
  }

  await readOsm(file, {
    progress,
    taggedNode(node) {
      if (node.tags.mountain_pass === "yes") passes.push(node);
      else addPlaces(node.tags, node, 1);
    },
    way({ id, tags, refs }) {
      const roadClass = roadClassOf(tags);
      if (roadClass && roadClass !== "track")
        for (const ref of refs) isOnRoad[nodes.indexOf(ref)] = 1;
      const isStreet = (tags.name || tags.ref) && roadClass;
      const described = [tags, areaTags.get(id)].filter(
        (some) => some && isPlaceOfInterest(some),
      );
      if (!isStreet && described.length === 0) return;
      const lines = nodes.linesOf(refs);
      if (lines.length === 0) return;
      if (isStreet) for (const line of lines) addStreet(tags, line);
      for (const some of described) {
        // A town's outline has no telling centre; its own node does.
        const outline =
          isSettlement(some.place) && settlementNames.has(some.name);
        if (!outline) addPlaces(some, middleOf(lines[0]), 0);
      }
    },
  });
  passes.forEach(addPass);
  wholeRoads.finish();
}
