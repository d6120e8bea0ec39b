const cafe = (name, hours) => ({ amenity: "cafe", name, opening_hours: hours });
const pub = (name) => ({ amenity: "pub", name, opening_hours: "12:00-23:00" });
const fuel = (name, hours) => ({ amenity: "fuel", name, opening_hours: hours });
const view = (name) => ({ tourism: "viewpoint", name });

/** What stands on a road: its name, the share of the way along it, and the tags. */
export const ON_THE_ROAD = [
  ["Tall Tale Road", 0.5, { mountain_pass: "yes", name: "Tall Tale Pass" }],
  ["Tall Tale Road", 0.25, view("Daydream View")],
  ["Mill Road", 0.55, { mountain_pass: "yes", name: "Grapevine Gap" }],
  ["Watersplash Lane", 0.85, { ford: "yes" }],
];

/** What stands beside one, likewise. */
export const BY_THE_ROAD = [
  ["Moor Road", 0.25, view("Moor Top")],
  ["Cliff Road", 0.6, view("Bluff Head")],
  ["Heath Road", 0.4, view("Wishful Prospect")],
  ["Quay Road", 0.8, view("Lake Lookout")],
  ["Raven Wood Road", 0.5, cafe("The Raven's Rest", "We-Su 09:00-16:00")],
  ["Ridge Road", 0.3, cafe("The Chain and Sprocket", "08:00-17:00")],
  ["Chorus Hill", 0.5, cafe("Second Verse Tea Room", "Sa,Su 10:00-16:00")],
  ["Griffin Lane", 0.7, cafe("The Pillion", "Tu-Su 08:30-15:00")],
  ["Figment Road", 0.34, pub("The Little Bird")],
  ["Drovers Lane", 0.49, pub("The Prodigal")],
  ["Mockford Road", 0.34, pub("The Cock and Bull")],
  ["Valley Road", 0.51, pub("The Wild Goose")],
  ["Lake Road", 0.51, pub("The Red Herring")],
  ["Stillhouse Road", 0.02, pub("The Blue Moon")],
  ["Fable Road", 0.67, { amenity: "restaurant", name: "Pie in the Sky" }],
  ["Goblin Wood Road", 0.03, { amenity: "restaurant", name: "Stone Soup" }],
  ["Reverie Road", 0.96, fuel("Reverie Garage", "24/7")],
  ["Pipedream Road", 0.03, fuel("Pipedream Pumps", "Mo-Sa 07:00-19:00")],
  ["Folly Road", 0.97, fuel("Folly Motors", "06:00-22:00")],
];
