import { timezoneAt } from "../../../src/lib/timeZones.js";

const KEEPS_LEFT = new RegExp(
  "^Australia/|/(" +
    [
      "London|Dublin|Isle_of_Man|Jersey|Guernsey|Malta|Nicosia|Famagusta",
      "Tokyo|Kolkata|Karachi|Dhaka|Kathmandu|Thimphu|Colombo|Bangkok|Hong_Kong|Macau",
      "Kuala_Lumpur|Kuching|Singapore|Brunei|Jakarta|Pontianak|Makassar|Jayapura|Dili",
      "Auckland|Fiji|Port_Moresby|Apia|Mauritius|Jamaica|Barbados|Nassau|Port_of_Spain|Guyana|Paramaribo",
      "Johannesburg|Windhoek|Gaborone|Harare|Lusaka|Maputo|Blantyre|Maseru|Mbabane|Nairobi|Kampala|Dar_es_Salaam",
    ].join("|") +
    ")$",
);

/** "left" or "right". It only weighs turns, and few extracts hold their country's whole border. */
export const drivingSideAt = (point) =>
  KEEPS_LEFT.test(timezoneAt(point)) ? "left" : "right";
