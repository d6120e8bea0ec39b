/** Stands for every tile with nothing on it: open sea, or bare land. */
export const BLANK_TILE = -1;

export const tileId = (z, x, y) => (z * 2 ** 16 + x) * 2 ** 16 + y;
