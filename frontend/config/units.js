import { getLocales } from "expo-localization";
import { unitsForLocale } from "#rules";

/** "mi" or "km", by the reader's locale. */
export const UNITS = unitsForLocale(getLocales()[0].languageTag);
