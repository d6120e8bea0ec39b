import { getLocales } from "expo-localization";
import { readerOf } from "#rules";

/** Units, clock and date order, by the reader's locale. */
export const READER = readerOf(getLocales()[0].languageTag);
