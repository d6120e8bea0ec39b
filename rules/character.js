import { formatDistance, formatList } from "./format.js";

/**
 * What kind of ride a route is. Each share is of its whole distance, from 0 to 1.
 *
 * @typedef {object} Character
 * @property {number} turns As many as it has cues.
 * @property {number} openBendShare Bends out of town and away from turns.
 * @property {number} laneShare Unclassified and lesser roads, and single track.
 * @property {number} townShare
 * @property {number} [ferryShare] Left out where there is no ferry.
 * @property {string[]} via A few places passed, in order.
 */

/**
 * @typedef {object} CharacterWords
 * @property {string} kind "Sweeping main roads"
 * @property {string} turns "14 turns"
 * @property {string} lanes "2.0 mi of small lanes", or "" for next to none.
 * @property {string} via "By Sulby and Ramsey", or "".
 * @property {string} summary The first three, with no full stop.
 * @property {string} text All four, as sentences.
 */

/** By the share of the road out of town that bends. A lane is too narrow to sweep. */
const BENDS = [
  { below: 0.035, roads: "Mostly straight", lanes: "Mostly straight" },
  { below: 0.08, roads: "Gently curving", lanes: "Gently winding" },
  { below: 0.17, roads: "Sweeping", lanes: "Winding" },
  { below: 0.3, roads: "Winding", lanes: "Winding" },
  { below: Infinity, roads: "Very winding", lanes: "Very winding" },
];
const MOSTLY = 0.6;
const MANY_LANES = 0.18;
/** Nearly every ride has a little, to leave a car park or reach a café. */
const FEW_LANE_METERS = 500;

const landShareOf = ({ ferryShare = 0 }) => 1 - ferryShare;

const isMostlyTown = (character) =>
  character.townShare >= MOSTLY * landShareOf(character);

function kindOf(character) {
  const { openBendShare, laneShare, townShare, ferryShare } = character;
  if (ferryShare >= MOSTLY) return "Mostly by ferry";
  if (isMostlyTown(character)) return "Mostly built-up roads";
  const land = landShareOf(character);
  const bends = BENDS.find(
    ({ below }) => openBendShare / (land - townShare) < below,
  );
  if (laneShare >= MOSTLY * land) return `${bends.lanes} back roads`;
  if (laneShare >= MANY_LANES * land) return `${bends.lanes} roads and lanes`;
  return `${bends.roads} main roads`;
}

function lanesText({ character, distanceMeters }, reader) {
  const meters = character.laneShare * distanceMeters;
  if (meters < FEW_LANE_METERS) return "";
  const lanes = isMostlyTown(character) ? "side roads" : "small lanes";
  return `${formatDistance(meters, reader)} of ${lanes}`;
}

const viaText = (names) => (names.length > 0 ? `By ${formatList(names)}` : "");

/**
 * Words the `character` of a route, a suggestion, a ride or a card. Null for
 * one that was stored with none.
 *
 * @returns {?CharacterWords}
 */
export function characterWordsOf(route, reader) {
  const { character } = route;
  if (!character) return null;
  const kind = kindOf(character);
  const turns =
    character.turns === 1 ? "1 turn" : `${character.turns || "no"} turns`;
  const lanes = lanesText(route, reader);
  const via = viaText(character.via);
  const summary = [kind, turns, lanes].filter(Boolean).join(", ");
  const text = via ? `${summary}. ${via}.` : `${summary}.`;
  return { kind, turns, lanes, via, summary, text };
}
