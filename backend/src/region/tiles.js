export const MAX_TILE_ZOOM = 13;

/** The first zoom whose tiles may hold each class of road, settlement and landmark. */
export const FIRST_ZOOM = {
  motorway: 4,
  trunk: 6,
  primary: 7,
  secondary: 8,
  tertiary: 8,
  minor: 9,
  unpaved: 12,
  street: 12,
  service: 13,
  ferry: 8,
  tunnel: 4,
  city: 3,
  town: 7,
  village: 8,
  suburb: 12,
  hamlet: 11,
  pass: 8,
  peak: 8,
  fuel: 10,
  viewpoint: 11,
  cafe: 11,
  parking: 13,
};

/** The first zooms whose tiles hold the roads' numbers, and their names. */
export const NUMBERED_FROM_ZOOM = 10;
export const NAMED_FROM_ZOOM = 13;

/** The classes of the "bends" layer, by how much a road bends, from 1 to 3. */
export const bendClassOf = (isMain, grade) =>
  `${isMain ? "road" : "lane"} ${grade}`;

/** Stands for every tile with nothing on it: open sea, or bare land. */
export const BLANK_TILE = -1;

export const tileId = (z, x, y) => (z * 2 ** 16 + x) * 2 ** 16 + y;
