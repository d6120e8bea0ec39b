import { markup } from "../../../utils/markup.js";

const PATHS = {
  calendar: "M4 6h16v14H4zM4 10h16M8 3v4M16 3v4",
  clock: "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 7v5l3 2",
  pin: "M12 21c-4-4.5-7-8-7-11a7 7 0 0 1 14 0c0 3-3 6.5-7 11zM12 7.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5",
  navigate: "M20 4 4 11l7 2 2 7z",
  expand: "M14 4h6v6M20 4l-6 6M10 20H4v-6M4 20l6-6",
  map: "M3 6l6-2 6 2 6-2v14l-6 2-6-2-6 2zM9 4v14M15 6v14",
  satNav: "M3 5h18v12H3zM9 21h6M12 17v4M7 13l3-4 4 4 3-4",
  phone: "M7 3h10v18H7zM11 18h2",
  print: "M7 9V4h10v5M7 17H4V9h16v8h-3M7 14h10v6H7z",
  warning: "M12 4 2.5 20h19zM12 10v4M12 17v.1",
  check: "m5 13 4 4L19 7",
  copy: "M9 9h11v11H9zM5 15H4V4h11v1",
  back: "m15 5-7 7 7 7",
  // One for each of `TURN_LABELS`.
  straight: "M12 21V4M6 10l6-6 6 6",
  slightLeft: "M16 21v-7L7 5M7 12V5h7",
  slightRight: "M8 21v-7l9-9M17 12V5h-7",
  left: "M19 21v-9a3 3 0 0 0-3-3H4M9 4 4 9l5 5",
  right: "M5 21v-9a3 3 0 0 1 3-3h12M15 4l5 5-5 5",
  sharpLeft: "M18 21V4L5 17M5 10v7h7",
  sharpRight: "M6 21V4l13 13M19 10v7h-7",
  uTurn: "M19 21V9a5 5 0 0 0-10 0v9M4 13l5 5 5-5",
  roundabout: "M12 22v-5a7 7 0 1 0 0-14 7 7 0 0 0 0 14",
  ferry: "M3 14h18l-3 6H6zM7 14V9h10v5M12 9V4",
};

export const icon = (name) =>
  markup`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${PATHS[name]}"/></svg>`;
