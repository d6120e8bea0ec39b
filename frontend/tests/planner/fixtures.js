export const SEEDED = { seed: 1907, numRuns: 100 };

export const DOUGLAS = { name: "Douglas", lat: 54.15, lng: -4.48 };
export const PEEL = { name: "Peel", lat: 54.222, lng: -4.692 };
export const RAMSEY = { name: "Ramsey", lat: 54.322, lng: -4.385 };
export const LAXEY = { name: "Laxey", lat: 54.23, lng: -4.4 };
export const KIRK_MICHAEL = { name: "Kirk Michael", lat: 54.284, lng: -4.587 };
export const SULBY = { name: "Sulby", lat: 54.319, lng: -4.488 };
export const CASTLETOWN = { name: "Castletown", lat: 54.074, lng: -4.654 };

export const CHARACTER = {
  turns: 14,
  openBendShare: 0.1,
  laneShare: 0,
  townShare: 0.1,
  via: [],
};

/** The clocks go forward at 01:00 on Sunday 28 March 2027. */
export const ZONE = {
  name: "Europe/Isle_of_Man",
  spans: [
    { from: Date.UTC(2027, 0), offsetMinutes: 0, label: "GMT" },
    { from: Date.UTC(2027, 2, 28, 1), offsetMinutes: 60, label: "BST" },
  ],
};

export const RIDE = {
  id: "ride-1",
  revision: 3,
  title: "Sunday run",
  notes: "Full tanks",
  meetMinutes: 15,
  audience: "page",
  changes: [],
  kickoffAt: "2027-03-21T09:00:00.000Z",
  timezone: ZONE.name,
  zone: ZONE,
  startPoint: DOUGLAS,
  stops: [{ ...PEEL, pauseMinutes: 30 }],
  endPoint: RAMSEY,
  shapingPoints: [{ lat: 54.28, lng: -4.58, leg: 1 }],
  style: "twisty",
  avoid: ["ferries"],
  avoidRoads: [{ lat: 54.2, lng: -4.5 }],
  noRetrace: true,
  pace: "steady",
};
