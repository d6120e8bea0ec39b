// The text index holds each place's map cells as words, so that one look-up
// finds matches near the rider however many lie elsewhere.

const CELL_DEGREES = [0.06, 0.6];

const cellWord = (level, row, column) =>
  `§${level}y${row + 1500}x${column + 3000}`;

export const cellWordsOf = ({ lat, lng }) =>
  CELL_DEGREES.map((size, level) =>
    cellWord(level, Math.floor(lat / size), Math.floor(lng / size)),
  );

/** For each size of cell, smallest first, the four that surround a point. */
export const cellWordsAround = ({ lat, lng }) =>
  CELL_DEGREES.map((size, level) => {
    const [row, column] = [Math.round(lat / size), Math.round(lng / size)];
    return [row - 1, row].flatMap((y) =>
      [column - 1, column].map((x) => cellWord(level, y, x)),
    );
  });

/** Streets hold this word too, so that a junction's look-up finds nothing else. */
export const STREET_WORD = "§street";
