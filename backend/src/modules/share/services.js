import HttpError from "../../utils/HttpError.js";
import createDocuments from "./documents.js";
import createGuestWork from "./guestWork.js";
import createOrganizerLink from "./organizerLink.js";
import privacyPage from "./page/privacyPage.js";
import createPictureRenderer from "./pictures/pictureRenderer.js";
import createRideLink from "./rideLink.js";

export const USES = [
  "clock",
  "config",
  "logger",
  "rides",
  "pages",
  "places",
  "map",
  "fitting",
];

export default function createShareService(deps) {
  const { rides, map, config, logger } = deps;
  const pictureRenderer = createPictureRenderer({ map });
  const guestWork = createGuestWork();
  const documents = createDocuments(guestWork);
  const shared = { ...deps, pictureRenderer, guestWork, documents };
  const ride = createRideLink(shared);

  return {
    ride,
    organizer: createOrganizerLink(shared),

    privacyPage: (asker) =>
      documents.find(asker, "privacy", () => privacyPage(config)),

    roleOf: (slug, userId) => rides.roleOf(slug, userId),

    /** What tells iOS to open ride links in the app, or null with no app id. */
    appLinks() {
      if (!config.appleAppId) return null;
      // Downloads and pictures lie under a ride's link, and stay in the browser.
      const components = [{ "/": "/r/*/?*", exclude: true }, { "/": "/r/*" }];
      return {
        applinks: { details: [{ appIDs: [config.appleAppId], components }] },
      };
    },

    /** What a problem page is about. A fault of ours is never "not found". */
    failureOf(error) {
      if (error instanceof HttpError) return error;
      logger.error("A public link failed", { error: error.stack });
      return { status: 503 };
    },

    async close() {
      await ride.close();
      await pictureRenderer.close();
    },
  };
}
