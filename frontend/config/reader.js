import { getCalendars, getLocales } from "expo-localization";
import { readerOf } from "#rules";

/** Units, clock and date order, by the reader's locale and their phone's 24-hour switch. */
export const READER = {};

/** The switch can be turned while the app is in the background. A browser doesn't tell of it. */
export function refreshReader() {
  const byLocale = readerOf(getLocales()[0].languageTag);
  const is24Hour = getCalendars()[0].uses24hourClock ?? !byLocale.hour12;
  Object.assign(READER, byLocale, { hour12: !is24Hour });
}

refreshReader();
