import { featuresContaining } from "@rapideditor/country-coder";
import { foldWords } from "../../../src/region/folding.js";

/** Google ends an address with its country, in the reader's language. */
const LANGUAGES = ["en", "de", "fr", "es", "it", "nl", "zh"];
const COUNTRY_LEVELS = /^(country|territory|subterritory)$/;

/** The words of the countries, states and counties that a region lies in, with which an address may end. */
export default function areaWordsOf({ settlements, areaNames }) {
  const countries = new Set(
    settlements
      .flatMap(({ lat, lng }) => featuresContaining([lng, lat]))
      .map(({ properties }) => properties)
      .filter(({ level }) => COUNTRY_LEVELS.test(level)),
  );
  const namesOf = ({ nameEn, iso1A2, iso1A3 = "", aliases = [] }) => [
    nameEn,
    iso1A2 ?? "",
    iso1A3,
    ...aliases,
    ...(iso1A2 ? LANGUAGES : []).map((language) =>
      new Intl.DisplayNames(language, { type: "region" }).of(iso1A2),
    ),
  ];
  const names = [...areaNames, ...[...countries].flatMap(namesOf)];
  return new Set(names.flatMap(foldWords));
}
