import {
  cautionWhereText,
  cautionsOf,
  characterWordsOf,
  currentNewsOf,
  meetText,
  newsText,
  placeText,
} from "#rules";
import { paceText, timetableTextsOf } from "../wording.js";

// In points, as sheet.css lays them out: A4's width and Letter's height.
const SHEET = { width: 538, height: 734 };
const COLUMN_WIDTH = 260;
const QR_SIDE = 92;
const MAP_HEIGHT = 243;
const LINK_AND_FOOTER = 30;
const SIZES = [17, 16, 15, 14, 13, 12, 11, 10, 9];
// In ems. A letter is reckoned in paper.css's faces, with its share of a line's ragged end.
const LINE = 1.25;
const SMALL = 0.9;
const HEADING_LINES = 1.7;
const LETTER = { plain: 0.47, bold: 0.54 };

const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

/** Chinese, emoji and the like take the room of about three letters. */
const lettersIn = (text) =>
  sum(Array.from(text, (each) => (each >= "\u2e80" ? 3 : 1)));

const linesOf = (text, width, em, weight = "plain") =>
  Math.ceil((lettersIn(text || "") * LETTER[weight] * em) / width);

function textsOf({ view, now, reader, progress }) {
  const news = currentNewsOf(view, now, reader);
  const state = {
    underWay: [progress.text],
    finished: ["Finished", "Take the route"],
    canceled: ["Canceled", view.cancelReason, "Delete it in your calendar"],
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
    caption: [paceText(view), characterWordsOf(view, reader)?.text]
      .filter(Boolean)
      .join(". "),
    cautions: cautionsOf(view, reader).map((caution) => [
      caution.text,
      caution.warnings.length > 0 && cautionWhereText(caution, reader),
    ]),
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

function timetableLinesOf({ place, where, what, leg }, em, isTight) {
  const width = COLUMN_WIDTH - 20 - 3.8 * em;
  return (
    0.4 +
    Math.min(linesOf(place.name, width, em, "bold"), isTight ? 1 : 2) +
    SMALL *
      ((where && !isTight ? 1 : 0) +
        linesOf(what, width, SMALL * em) +
        linesOf(leg && Object.values(leg).join(" · "), width, SMALL * em))
  );
}

/** For each card in the columns, the heights of the blocks between which it may break. */
function cardsOf({ caption, notes, rows, cautions }, em, isTight) {
  const line = LINE * em;
  const card = (blocks) =>
    blocks.map((lines, i) => line * (lines + (i === 0 ? HEADING_LINES : 0)));
  const noteLines = sum(
    (isTight ? [notes] : notes.split("\n")).map((text) =>
      linesOf(text || " ", COLUMN_WIDTH, em),
    ),
  );
  const cautionLines = cautions.map(
    (texts) =>
      0.2 + sum(texts.map((text) => linesOf(text, COLUMN_WIDTH - 22, em))),
  );
  return [
    [MAP_HEIGHT + line * (0.7 + linesOf(caption, COLUMN_WIDTH, 0.94 * em))],
    card(notes ? Array(noteLines).fill(1) : []),
    card(rows.map((row) => timetableLinesOf(row, em, isTight))),
    // The road's card ends with the map's key, or says that all is clear.
    card([...cautionLines, cautions.length > 0 ? 1.2 : 2]),
  ];
}

/** The height of two columns that share some blocks as evenly as they can. */
function columnsHeightOf(blocks) {
  const total = sum(blocks);
  let left = 0;
  return Math.min(
    ...blocks.map((height) => Math.max((left += height), total - left)),
  );
}

function heightOf(texts, em, layout) {
  const cards = cardsOf(texts, em, layout === "tight");
  const blocks = layout === "whole" ? cards.map(sum) : cards.flat();
  return LINK_AND_FOOTER + topHeightOf(texts, em) + columnsHeightOf(blocks);
}

const choicesOf = (layouts) =>
  SIZES.flatMap((size) => layouts.map((layout) => ({ size, layout })));

// "whole" keeps each card in one column, and "split" lets one run on into the next.
// "tight" also gives each stop one line for its name, and takes the notes' line breaks.
const CHOICES = [...choicesOf(["whole", "split"]), ...choicesOf(["tight"])];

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
