import { Router } from "express";
import createControllers from "./controllers.js";
import { PICTURES } from "./pictures/kinds.js";

export default function shareRoutes({ services, guards }) {
  const router = Router();
  const answer = createControllers(services.share);
  // Every address that takes a slug counts its misses, so none can be used to guess.
  const misses = guards.limit("pageMiss");
  const reading = [guards.limit("page"), misses];
  const drawing = [guards.limit("picture"), misses];

  router.get("/r/:slug", reading, answer.page, answer.problem);
  router.get(
    "/r/:slug/route.gpx",
    reading,
    answer.download("route"),
    answer.problem,
  );
  router.get(
    "/r/:slug/garmin.gpx",
    reading,
    answer.download("garmin"),
    answer.problem,
  );
  router.get(
    "/r/:slug/ride.ics",
    reading,
    answer.download("calendar"),
    answer.problem,
  );
  router.get("/r/:slug/drawing.json", reading, answer.drawing);
  for (const [kind, { extension }] of Object.entries(PICTURES)) {
    router.get(
      `/r/:slug/${kind}.:version.${extension}`,
      drawing,
      answer.picture(kind),
    );
  }
  router.get("/public/rides/:slug", reading, answer.publicRide);
  router.get("/share/page.js", answer.script);
  router.get("/.well-known/apple-app-site-association", answer.appLinks);
  return router;
}
