// The end of a Google Maps address, `data=!4m2!1d…!2d…`, is a tree written flat.
// Each item is a field's number, a type and a value, and "m" makes a group of
// that many of the items after it. Google does not document it.

const MOST_DEPTH = 12;

function treeOf(items, depth = 0) {
  const nodes = [];
  for (let i = 0; i < items.length; i++) {
    const [, field, type, value] = /^(\d+)([a-z])(.*)$/s.exec(items[i]) ?? [];
    const size = type === "m" && depth < MOST_DEPTH ? parseInt(value) : 0;
    const inside = size > 0 ? items.slice(i + 1, i + 1 + size) : [];
    nodes.push({ key: field + type, value, nodes: treeOf(inside, depth + 1) });
    i += inside.length;
  }
  return nodes;
}

const all = (node, key) => node?.nodes.filter((each) => each.key === key) ?? [];
const one = (node, key) => all(node, key)[0];

function pointOf(node) {
  const [lng, lat] = ["1d", "2d"].map((key) =>
    parseFloat(one(node, key)?.value),
  );
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** For each stop of some directions, its `point` if it has one, and the `dragged` points after it. */
export function stopsInData(data) {
  const root = { nodes: treeOf(data.split("!").slice(1)) };
  return all(one(one(root, "4m"), "4m"), "1m").map((stop) => ({
    point: pointOf(one(stop, "2m")),
    dragged: all(stop, "3m")
      .map((via) => pointOf(one(via, "1m")))
      .filter(Boolean),
  }));
}

/** The pin of a place's page, as "lat,lng". Any before the last are places seen earlier. */
export const pinInData = (data) =>
  [...data.matchAll(/!3d(-?[\d.]+)!4d(-?[\d.]+)/g)].at(-1)?.slice(1).join();
