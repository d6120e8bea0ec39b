/** A position to a tenth of a metre, with no other field. */
export const roundedOf = ({ lat, lng }) => ({
  lat: Math.round(lat * 1e6) / 1e6,
  lng: Math.round(lng * 1e6) / 1e6,
});
