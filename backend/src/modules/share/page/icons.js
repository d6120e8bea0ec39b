import { markup } from "../../../utils/markup.js";

const PATHS = {
  calendar: "M4 6h16v14H4zM4 10h16M8 3v4M16 3v4",
  pin: "M12 21c-4-4.5-7-8-7-11a7 7 0 0 1 14 0c0 3-3 6.5-7 11zM12 7.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5",
  navigate: "M20 4 4 11l7 2 2 7z",
  expand: "M14 4h6v6M20 4l-6 6M10 20H4v-6M4 20l6-6",
  download: "M12 4v11M7 11l5 5 5-5M5 20h14",
  satNav: "M3 5h18v12H3zM9 21h6M12 17v4M7 13l3-4 4 4 3-4",
  print: "M7 9V4h10v5M7 17H4V9h16v8h-3M7 14h10v6H7z",
  warning: "M12 4 2.5 20h19zM12 10v4M12 17v.1",
  check: "m5 13 4 4L19 7",
};

export const icon = (name) =>
  markup`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${PATHS[name]}"/></svg>`;
