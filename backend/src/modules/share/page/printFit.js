import {
  cautionsOf,
  isLive,
  meetText,
  newsOf,
  newsText,
  placeText,
} from "#rules";
import { timetableTextsOf } from "../wording.js";

// In points, as sheet.css lays them out: A4's width and Letter's height.
const SHEET = { width: 538, height: 734 };
const COLUMN_WIDTH = 260;
const QR_SIDE = 92;
const MAP_HEIGHT = 252;
const LINK_AND_FOOTER = 40;
const SIZES = [17, 15, 14, 13, 12, 11, 10, 9];
// In ems. A letter is reckoned in a wide face, with its share of a line's ragged end.
const LINE = 1.25;
const LETTER = { plain: 0.53, bold: 0.62 };

const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

/** Counting bytes allows for the width of Chinese and emoji. */
const linesOf = (text, width, em, weight = "plain") =>
  Math.ceil((Buffer.byteLength(text || "") * LETTER[weight] * em) / width);

function textsOf({ view, now, reader, progress }) {
  const news = isLive(view, now) ? newsOf(view, reader) : [];
  const state = {
    underWay: [progress.text],
    finished: ["Finished", "Take the route"],
    canceled: ["Canceled", view.cancelReason],
  };
  return {
    title: view.title,
    facts: [
      view.host && `Hosted by ${view.host}`,
      meetText(view, reader),
      `From ${placeText(view.startPoint)}`,
    ],
    notices: [
      ...(state[progress.phase] ?? []),
      ...news.map((each) => `${newsText(each)} Updated Sat 18:40`),
    ],
    cautions: cautionsOf(view, reader).map(({ text }) => text),
    rows: timetableTextsOf(view, reader),
    notes: view.notes,
  };
}

/** The height of all that stands above the two columns. */
function topHeightOf({ title, facts, notices }, em) {
  const width = SHEET.width - QR_SIDE;
  const lines =
    3 +
    1.6 * linesOf(title, width, 1.6 * em, "bold") +
    sum(facts.map((text) => linesOf(text, width - 2 * em, em)));
  const noticeHeights = notices.map(
    (text) => 6 + LINE * em * linesOf(text, SHEET.width, 0.94 * em, "bold"),
  );
  const figures = 12 + 3 * em;
  return Math.max(LINE * em * lines, QR_SIDE) + sum(noticeHeights) + figures;
}

function timetableHeightOf(rows, em, isTight) {
  const width = COLUMN_WIDTH - 20 - 3.8 * em;
  const rowLines = ({ place, where, what, leg }) =>
    0.4 +
    Math.min(linesOf(place.name, width, em, "bold"), isTight ? 1 : 2) +
    (where && !isTight ? 1 : 0) +
    linesOf(what, width, 0.95 * em) +
    linesOf(leg && Object.values(leg).join(" · "), width, em);
  return LINE * em * (1.5 + sum(rows.map(rowLines)));
}

function heightOf(texts, em, layout) {
  const { cautions, rows, notes } = texts;
  const isTight = layout === "tight";
  const roadLines = cautions.map(
    (text) => 0.2 + linesOf(text, COLUMN_WIDTH - 22, em),
  );
  const left = MAP_HEIGHT + LINE * em * (5.5 + sum(roadLines));
  const right = timetableHeightOf(rows, em, isTight);
  const noteLines = sum(
    (isTight ? [notes] : notes.split("\n")).map((line) =>
      linesOf(line || " ", COLUMN_WIDTH, em),
    ),
  );
  const notesIn = (columns) =>
    notes ? LINE * em * (2 + Math.ceil(noteLines / columns)) : 0;
  const body =
    layout === "notes-beside"
      ? Math.max(left + notesIn(1), right)
      : Math.max(left, right) + notesIn(2);
  return LINK_AND_FOOTER + topHeightOf(texts, em) + body;
}

const choicesOf = (layouts) =>
  SIZES.flatMap((size) => layouts.map((layout) => ({ size, layout })));

// "tight" gives each stop one line for its name, and takes the notes' line breaks.
const CHOICES = [
  ...choicesOf(["notes-beside", "notes-below"]),
  ...choicesOf(["tight"]),
];

/**
 * Classes for sheet.css: the largest type that keeps this ride on one sheet.
 * CSS cannot shrink to fit, so the height is estimated here. A ride that would
 * need type too small to read takes a second sheet.
 */
export default function printFitOf(page) {
  const texts = textsOf(page);
  const { size, layout } =
    CHOICES.find(
      (each) => heightOf(texts, each.size, each.layout) <= SHEET.height,
    ) ?? CHOICES.at(-1);
  return `print-${size} print-${layout}`;
}
