import { DAY, toLocalText, wallClock } from "#rules";
import { timezoneAt, zoneOf } from "../../../src/lib/timeZones.js";
import { SAMPLE_PLACES as at } from "./geography.js";

const NOTES =
  "This is a sample ride in a made-up region. Nobody will be there.";

const RIDES = [
  {
    title: "Sample: Sunday loop over the pass",
    weekday: 0,
    time: "09:30",
    style: "twisty",
    startPoint: at.Sampleton,
    stops: [
      at.Figment,
      { ...at["High Yarn"], pauseMinutes: 45 },
      at["Make-Believe"],
      at.Mockford,
      at["Fable Cross"],
    ],
    endPoint: at.Sampleton,
  },
  {
    title: "Sample: Lake ferry and lunch",
    weekday: 6,
    time: "11:00",
    style: "noMotorways",
    startPoint: at["Fable Cross"],
    stops: [
      { ...at["Mirage Quay"], pauseMinutes: 20 },
      { ...at["Far Shore"], pauseMinutes: 60 },
    ],
    endPoint: at.Mockford,
  },
];

/** `POST /rides` bodies for the first weekend that is a few days off. */
function sampleRides(now) {
  const zone = zoneOf(timezoneAt(at.Sampleton), now, now + 14 * DAY);
  return RIDES.map(({ weekday, time, ...ride }) => {
    const earliest = now + 2 * DAY;
    const day =
      earliest + ((weekday - wallClock(earliest, zone).day() + 7) % 7) * DAY;
    return {
      ...ride,
      notes: NOTES,
      kickoffLocal: `${toLocalText(day, zone).slice(0, 10)}T${time}`,
    };
  });
}

/** The sample region always has rides to show, and a real region never has the samples. */
export default async function refreshSampleRides(rides, regionInfo, now) {
  if (!regionInfo.sample) await rides.replaceSamples([]);
  else if ((await rides.countUpcomingSamples()) === 0)
    await rides.replaceSamples(sampleRides(now));
}
