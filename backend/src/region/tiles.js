export const MAX_TILE_ZOOM = 13;

/** The first zoom whose tiles hold each class of road and of settlement. */
export const FIRST_ZOOM = {
  motorway: 4,
  trunk: 6,
  primary: 7,
  secondary: 8,
  tertiary: 9,
  minor: 11,
  unpaved: 12,
  street: 12,
  service: 13,
  ferry: 8,
  city: 3,
  town: 7,
  village: 9,
  suburb: 12,
  hamlet: 12,
};

/** Stands for every tile with nothing on it: open sea, or bare land. */
export const BLANK_TILE = -1;

export const tileId = (z, x, y) => (z * 2 ** 16 + x) * 2 ** 16 + y;
