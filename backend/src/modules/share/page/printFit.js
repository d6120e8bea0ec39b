import { placesOfRide } from "#rules";

// Heights are in lines of print.css's body text, on Letter, the shorter paper.
const SHEET = 47;
const MAP = 18;
const ZOOMS = {
  "print-large": 1.15,
  "print-plain": 1,
  "print-small": 0.87,
  "print-tiny": 0.75,
};

const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

function heightAt(view, zoom) {
  // Counting bytes allows for the width of Chinese and emoji.
  const linesOf = (text, perLine) =>
    Math.ceil(((Buffer.byteLength(text) + 1) * zoom) / perLine);
  const heading = Math.max(
    7,
    4 + 2 * linesOf(view.title, 38) + linesOf(view.startPoint.name, 65),
  );
  const notices = view.canceledAt
    ? 2 + linesOf(view.cancelReason ?? "", 90)
    : Math.min(view.changes.length, 3) + 1;
  const kinds = new Set(view.warnings.map(({ kind }) => kind));
  const warnings =
    Math.min(view.warnings.length, 2 * kinds.size) + view.fuelGaps.length;
  const mapColumn = MAP / zoom + 6 + 1.7 * warnings;
  const places = placesOfRide(view);
  const timetable =
    2 + sum(places.map(({ name }) => 2.3 + Math.min(2, linesOf(name, 24))));
  const notes = view.notes
    ? 2 + sum(view.notes.split("\n").map((line) => linesOf(line, 85)))
    : 0;
  return (
    zoom * (heading + notices + 3 + Math.max(mapColumn, timetable) + notes)
  );
}

/**
 * Classes for print.css: the largest type that keeps this ride on one sheet.
 * CSS cannot shrink to fit, so the height is estimated here. As a last resort
 * the notes lose their line breaks.
 */
export default function printFitOf(view) {
  const fitting = Object.keys(ZOOMS).find(
    (name) => heightAt(view, ZOOMS[name]) <= SHEET,
  );
  return fitting ?? "print-tiny print-run-on";
}
