import { getCalendars, getLocales } from "expo-localization";
import { READER, refreshReader } from "@/config/reader";

test.each([
  ["en-US", null, { units: "mi", hour12: true, monthFirst: true }],
  ["en-US", true, { units: "mi", hour12: false, monthFirst: true }],
  ["en-GB", null, { units: "mi", hour12: false, monthFirst: false }],
  ["de-DE", false, { units: "km", hour12: true, monthFirst: false }],
])(
  "%s with the 24-hour switch at %s",
  (languageTag, uses24hourClock, reader) => {
    getLocales.mockReturnValue([{ languageTag }]);
    getCalendars.mockReturnValue([{ uses24hourClock }]);
    refreshReader();
    expect(READER).toEqual(reader);
  },
);
