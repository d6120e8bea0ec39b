const CHUNK = 8192;

function pushNumber(codes, number) {
  let rest = number < 0 ? ~(number << 1) : number << 1;
  for (; rest >= 32; rest >>>= 5) codes.push((32 | (rest & 31)) + 63);
  codes.push(rest + 63);
}

/**
 * Encodes `{lat, lng}` points at precision 5. With `after`, the text continues
 * a polyline that ends at that point, so that pieces join by concatenation.
 */
export function encodePolyline(line, after = { lat: 0, lng: 0 }) {
  const codes = [];
  let lastLat = Math.round(after.lat * 1e5);
  let lastLng = Math.round(after.lng * 1e5);
  for (const point of line) {
    const lat = Math.round(point.lat * 1e5);
    const lng = Math.round(point.lng * 1e5);
    pushNumber(codes, lat - lastLat);
    pushNumber(codes, lng - lastLng);
    lastLat = lat;
    lastLng = lng;
  }
  let text = "";
  for (let i = 0; i < codes.length; i += CHUNK) {
    text += String.fromCharCode.apply(null, codes.slice(i, i + CHUNK));
  }
  return text;
}

export function decodePolyline(text, precision = 5) {
  const scale = 10 ** precision;
  const line = [];
  let at = 0;
  const nextNumber = () => {
    let bits = 0;
    let code = 32;
    for (let shift = 0; code >= 32; shift += 5) {
      code = text.charCodeAt(at++) - 63;
      bits |= (code & 31) << shift;
    }
    return bits & 1 ? ~(bits >>> 1) : bits >>> 1;
  };
  for (let lat = 0, lng = 0; at < text.length;) {
    lat += nextNumber();
    lng += nextNumber();
    line.push({ lat: lat / scale, lng: lng / scale });
  }
  return line;
}
