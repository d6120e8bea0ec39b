import createControllers from "./controllers.js";
import { PICTURES } from "./pictures/kinds.js";
import { PAGE_NOT_FOUND, RIDE_NOT_FOUND } from "./refusals.js";

const pictureFile = (kind) => `${kind}.:version.${PICTURES[kind].extension}`;

export default function shareRoutes({ services, guards }) {
  const { signedIn, limit, countMisses } = guards;
  const answer = createControllers(services.share);
  const [read, draw] = [limit("page"), limit("picture")];
  return [
    ["get", "/r/:slug", read, answer.page()],
    ["get", "/p/:slug", read, answer.organizerPage],
    ["get", "/r/:slug/google", read, answer.page("google")],
    ["get", "/r/:slug/apple", read, answer.page("apple")],
    ["get", "/r/:slug/roadbook", read, answer.roadbook],
    ["get", "/r/:slug/route.gpx", read, answer.download("route")],
    ["get", "/r/:slug/track.gpx", read, answer.download("track")],
    ["get", "/r/:slug/garmin.gpx", read, answer.download("garmin")],
    ["get", "/r/:slug/ride.ics", read, answer.calendar],
    ["get", "/r/:slug/drawing.json", read, answer.drawing],
    ["get", "/p/:slug/rides.ics", read, answer.feed],
    [
      "get",
      `/p/:slug/${pictureFile("preview")}`,
      draw,
      answer.organizerPicture,
    ],
    ...Object.keys(PICTURES).map((kind) => [
      "get",
      `/r/:slug/${pictureFile(kind)}`,
      draw,
      answer.picture(kind),
    ]),
    ["get", "/public/rides/:slug", read, answer.publicRide, countMisses],
    ["get", "/me/role/:slug", signedIn, limit("read"), answer.role],
    ["get", "/privacy", read, answer.privacy],
    ["get", "/share/page.js", answer.script],
    ["get", "/share/worker.js", answer.worker],
    ["get", "/.well-known/apple-app-site-association", answer.appLinks],
    // Whatever else is asked under a link, and whatever failed there, gets a page.
    ["use", "/r/:slug", read, answer.notUnderRide],
    ["use", "/p/:slug", read, answer.notUnderOrganizer],
    ["use", "/r", answer.nowhere(RIDE_NOT_FOUND)],
    ["use", "/p", answer.nowhere(PAGE_NOT_FOUND)],
    ["use", ["/r", "/p"], countMisses, answer.problem],
  ];
}
