import { PLACES } from "./client.js";

const { douglas, peel, ramsey } = PLACES;
const start = { ...douglas, name: "Grandstand" };
const lunch = (pauseMinutes) => ({ stops: [{ ...peel, pauseMinutes }] });
const leaves = (time) => ({ kickoffLocal: `2027-01-${time}` });
const NOTES = "Full tanks. Bring waterprofs.";
const CUT = "Something was removed from the notes";
const GPX = "The route changed. If you have its GPX, download it again";

/** Before the ride that the edits are made to, which is back at 09:58. */
export const EDITED_AT = "2027-01-10T12:00:00Z";

export const EDITED_RIDE = {
  title: "Sunday run",
  ...leaves("17T08:15"),
  notes: NOTES,
  startPoint: start,
  ...lunch(60),
  endPoint: ramsey,
};

/** What the organizer does, the edits, and every line that a rider who heard of none of them is then told, in order. */
export const EDIT_SEQUENCES = [
  [
    "moves the start",
    [{ startPoint: { ...ramsey, lat: 54.32 } }],
    ["Now starts at Ramsey, was Grandstand", GPX],
  ],
  [
    "moves the start, then renames it",
    [
      { startPoint: { ...ramsey, lat: 54.32 } },
      { startPoint: { ...ramsey, lat: 54.32, name: "Quay" } },
    ],
    ["Now starts at Quay, was Grandstand", GPX],
  ],
  [
    "moves the start and keeps its name",
    [{ startPoint: { ...start, lat: 54.155 } }],
    ["The meeting point at Grandstand has moved", GPX],
  ],
  [
    "renames the start",
    [{ startPoint: { ...start, name: "Repsol, NOT the square" } }],
    [
      "The meeting point is now called “Repsol, NOT the square”, was “Grandstand”",
    ],
  ],
  [
    "moves the day, then the time",
    [leaves("16T08:15"), leaves("16T08:30")],
    ["Now leaves Sat 16 Jan, 08:30, was Sun 17 Jan, 08:15"],
  ],
  [
    "moves the day, then back with a new time",
    [leaves("16T08:15"), leaves("17T08:30")],
    [
      "Now leaves Sun 17 Jan, 08:30, was Sun 17 Jan, 08:15, then Sat 16 Jan, 08:15",
    ],
  ],
  [
    "moves the time, then back",
    [leaves("17T09:00"), leaves("17T08:15")],
    ["Now leaves 08:15 after all, not 09:00"],
  ],
  [
    "lengthens a pause and renames the start, then undoes both",
    [
      { ...lunch(160), startPoint: { ...start, name: "Quay" } },
      { ...lunch(60), startPoint: start },
    ],
    [
      "The meeting point is now called “Grandstand” after all, not “Quay”",
      "Now arrives about 09:58 after all, not 11:38",
    ],
  ],
  [
    "moves the time, then fixes a typo",
    [leaves("17T09:00"), { notes: NOTES.replace("prof", "proof") }],
    ["Now leaves 09:00, was 08:15", "New in the notes: “Bring waterproofs.”"],
  ],
  [
    "moves the time, then edits the notes a dozen times",
    [
      leaves("17T09:00"),
      ...Array.from({ length: 12 }, (_, i) => ({ notes: `Try ${i}` })),
    ],
    ["Now leaves 09:00, was 08:15", "New in the notes: “Try 11”", CUT],
  ],
  [
    "adds to the notes",
    [{ notes: `${NOTES}\nICE: meet at Peel` }],
    ["New in the notes: “ICE: meet at Peel”"],
  ],
  [
    "adds to the notes, then takes it out",
    [{ notes: `${NOTES}\nRing 555 0100` }, { notes: NOTES }],
    [CUT],
  ],
  [
    "adds two sentences to the notes, then takes one out",
    [
      { notes: `${NOTES} Lunch is booked. Bring cash.` },
      { notes: `${NOTES} Bring cash.` },
    ],
    ["New in the notes: “Bring cash.”", CUT],
  ],
  [
    "puts one sentence of the notes in place of another",
    [{ notes: "Full tanks. Lunch is booked." }],
    ["New in the notes: “Lunch is booked.”", CUT],
  ],
  [
    "gives a reason for a later time, then makes it earlier",
    [{ message: "Frost, so later", ...leaves("17T10:00") }, leaves("17T08:00")],
    [
      "Now leaves 08:00, was 08:15",
      "Earlier from the organizer: “Frost, so later”",
    ],
  ],
  ["empties the notes", [{ notes: "" }], ["The notes were removed"]],
  ["lengthens a pause", [lunch(160)], ["Now arrives about 11:38, was 09:58"]],
  [
    "lengthens a pause a little, twice",
    [lunch(70), lunch(80)],
    ["Now arrives about 10:18, was 09:58"],
  ],
  [
    "lengthens a pause, then moves the time",
    [lunch(160), leaves("17T09:15")],
    ["Now leaves 09:15, was 08:15", "Now arrives about 12:38, was 09:58"],
  ],
  [
    "sets a meeting time",
    [{ meetMinutes: 15 }],
    ["Now meets at 08:00, to leave at 08:15"],
  ],
  [
    "sets a meeting time, then moves the kickoff",
    [{ meetMinutes: 15 }, leaves("17T09:15")],
    ["Now leaves 09:15, was 08:15", "Now meets at 09:00, was 08:00"],
  ],
  [
    "sets a meeting time, then drops it",
    [{ meetMinutes: 15 }, { meetMinutes: 0 }],
    ["No earlier meeting time now: be ready to leave at 08:15"],
  ],
  [
    "sends two messages, one with a new time",
    [
      { message: "Café is <cash> only" },
      { message: "Frost & fog", ...leaves("17T10:00") },
    ],
    [
      "From the organizer: “Frost & fog”",
      "Now leaves 10:00, was 08:15",
      "Earlier from the organizer: “Café is <cash> only”",
    ],
  ],
  [
    "changes the title, and a pause a little",
    [{ title: "Renamed" }, lunch(70)],
    [],
  ],
];
