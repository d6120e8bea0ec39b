// The made-up country's roads. Each comes after any that it starts or ends on.

/** Hamlets where lanes leave a road: its name, and the share of the way along it. */
export const CROSSROADS = {
  Hearsay: ["Figment Road", 0.33],
  Riddle: ["Figment Road", 0.68],
  Notion: ["Fable Road", 0.33],
  Ballad: ["Fable Road", 0.68],
  Parable: ["Drovers Lane", 0.5],
  Humbug: ["Mockford Road", 0.33],
  Caprice: ["Mockford Road", 0.68],
  Vagary: ["Valley Road", 0.5],
  Saga: ["Ridge Road", 0.55],
  Bluff: ["Lake Road", 0.5],
  Chimera: ["Shore Road", 0.5],
};

const lane = (name, more) => ({ highway: "tertiary", name, ...more });
const bRoad = (ref, name) => ({ highway: "secondary", ref, name });
const byway = (name, more) => ({ highway: "unclassified", name, ...more });

/** From, to, how winding it is (0 is straight, 1 a mountain road), and the road's tags. */
export const ROADS = [
  [
    "Sampleton",
    "Mockford",
    0,
    {
      highway: "motorway",
      ref: "M1",
      oneway: "no",
      toll: "yes",
      maxspeed: "130",
    },
  ],
  [
    "Sampleton",
    "Fable Cross",
    0.1,
    { highway: "primary", ref: "A2", name: "Fable Road" },
  ],
  [
    "Fable Cross",
    "Mockford",
    0.1,
    { highway: "primary", ref: "A2", name: "Mockford Road" },
  ],
  [
    "Sampleton",
    "Figment",
    0.5,
    { highway: "secondary", ref: "B3", name: "Figment Road" },
  ],
  [
    "Figment",
    "High Yarn",
    1,
    { highway: "secondary", ref: "B3", name: "Tall Tale Road" },
  ],
  [
    "High Yarn",
    "Make-Believe",
    0.8,
    { highway: "secondary", ref: "B3", name: "Ridge Road" },
  ],
  [
    "Make-Believe",
    "Mockford",
    0.3,
    { highway: "primary", ref: "A4", name: "Valley Road" },
  ],
  [
    "Fable Cross",
    "High Yarn",
    0.7,
    {
      highway: "tertiary",
      name: "Yarn Climb",
      "motorcycle:conditional": "no @ (Dec-Feb)",
    },
  ],
  [
    "Fable Cross",
    "Figment",
    0.6,
    { highway: "tertiary", name: "Drovers Lane" },
  ],
  [
    "Sampleton",
    "Mirage Quay",
    0.4,
    { highway: "secondary", ref: "B5", name: "Lake Road" },
  ],
  [
    "Mirage Quay",
    "Far Shore",
    0,
    {
      route: "ferry",
      name: "Lake Mirage Ferry",
      motor_vehicle: "yes",
      duration: "0:35",
    },
  ],
  [
    "Far Shore",
    "Mockford",
    0.7,
    { highway: "secondary", ref: "B5", name: "Shore Road" },
  ],
  [
    "Figment",
    "Whimsy",
    0.6,
    { highway: "unclassified", name: "Whimsy Track", surface: "gravel" },
  ],
  ["Sampleton", "Folly", 0.95, bRoad("B6", "Folly Road")],
  ["Folly", "Nevermore", 1.1, bRoad("B6", "Raven Wood Road")],
  ["Nevermore", "Figment", 0.95, bRoad("B6", "Nevermore Road")],
  ["Folly", "Hearsay", 0.9, lane("Gossip Lane")],
  ["Nevermore", "Riddle", 0.6, byway("Puzzle Lane")],
  ["Hearsay", "Reverie", 1, lane("Woolgather Lane")],
  ["Riddle", "Reverie", 1.05, lane("Common Road")],
  ["Notion", "Reverie", 0.95, bRoad("B7", "Reverie Road")],
  ["Reverie", "Parable", 1.05, bRoad("B7", "Parable Road")],
  ["Parable", "Moonshine", 1.15, bRoad("B7", "Moor Road")],
  ["Moonshine", "High Yarn", 1, bRoad("B7", "Stillhouse Road")],
  ["Ballad", "Reverie", 0.85, lane("Minstrel Lane")],
  ["Ballad", "Parable", 0.95, lane("Chorus Hill")],
  ["Sampleton", "Nether Fib", 0.9, lane("Fib Lane")],
  ["Nether Fib", "Bluff", 1.05, lane("Cliff Road")],
  ["Bluff", "Notion", 0.85, lane("Inkling Lane")],
  ["Ballad", "Mirage Quay", 0.95, lane("Quay Road")],
  ["Fable Cross", "Folklore", 0.95, bRoad("B8", "Folklore Road")],
  ["Folklore", "Pipedream", 1, bRoad("B8", "Goblin Wood Road")],
  ["Pipedream", "Make-Believe", 0.95, bRoad("B8", "Pipedream Road")],
  ["Humbug", "Folklore", 0.9, lane("Peppermint Lane")],
  ["Folklore", "Rumour Mill", 1.1, lane("Mill Road")],
  ["Rumour Mill", "High Yarn", 1.05, lane("Spinners Hill")],
  ["Rumour Mill", "Saga", 0.95, lane("Heath Road")],
  ["Rumour Mill", "Pipedream", 1, lane("Whisper Lane")],
  ["Pipedream", "Vagary", 0.9, lane("Wanderers Lane")],
  ["Caprice", "Pipedream", 1.05, lane("Caprice Hill")],
  ["Humbug", "Chimera", 0.95, lane("Griffin Lane")],
  ["Caprice", "Chimera", 0.6, byway("Watersplash Lane", { lanes: "1" })],
];
