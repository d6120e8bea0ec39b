import { DAY, MINUTE } from "#rules";
import { refuse } from "../../utils/refusals.js";
import { feedOf } from "./downloads/calendar.js";
import { fingerprintOf } from "./packed.js";
import organizerPage, { MOST_LISTED } from "./page/organizerPage.js";
import { publicSummaryOf } from "./publicView.js";
import { PAGE_NOT_FOUND, notUnderPage } from "./refusals.js";
import sharedRead from "./sharedRead.js";

// The longest ride, with every pause at its longest, is over within this.
const PAGE_DAYS_BACK = 7;
// A subscriber's calendar loses a ride when the feed does.
const FEED_DAYS_BACK = 90;

/** All that is served under an organizer's page. */
export default function createOrganizerLink(deps) {
  const { pages, rides, clock, documents, pictureRenderer } = deps;
  const find = async (slug) =>
    (await pages.findBySlug(slug)) ?? refuse(PAGE_NOT_FOUND);

  /** With `until`, the last kickoff that it has room for, and how many are `later`. */
  async function findWithEnd(slug) {
    const page = await find(slug);
    return {
      ...page,
      ...(await rides.endOfPage(page.organizerId, MOST_LISTED)),
    };
  }

  /** A deleted account's feed outlives its page, so that calendars hear that the rides are off. */
  const findFeed = async (slug) =>
    (await pages.findFeedBySlug(slug)) ?? refuse(PAGE_NOT_FOUND);

  /** As with a ride, every request reads a stamp, and all else is cached under it. */
  function documentsOf(findPage, daysBack) {
    const stampedPage = sharedRead(async (slug) => {
      const page = await findPage(slug);
      const since = (Math.floor(clock.now() / DAY) - daysBack) * DAY;
      const ofRides = await rides.stampOfPage(
        page.organizerId,
        since,
        page.until,
      );
      return {
        ...page,
        since,
        stamp: fingerprintOf(`${ofRides} ${page.later} ${page.title}`),
      };
    });

    return async (slug, asker, variant, make) => {
      const { organizerId, title, url, since, until, later, stamp } =
        await stampedPage(slug);
      const key = `p${slug} ${stamp} ${variant}`;
      let isNew = false;
      const packed = await documents.find(asker, key, async () => {
        isNew = true;
        const listed = await rides.listOnPage(organizerId, since, until);
        return make({ title, url, later, rides: listed.map(publicSummaryOf) });
      });
      // A going count that changed during the read can change back.
      if (isNew && stamp !== (await stampedPage(slug)).stamp) {
        documents.forget(key);
      }
      return packed;
    };
  }
  const pageDocument = documentsOf(findWithEnd, PAGE_DAYS_BACK);
  const feedDocument = documentsOf(findFeed, FEED_DAYS_BACK);

  return {
    page(slug, reader, asker) {
      const now = clock.now();
      const variant = `${Math.floor(now / MINUTE)} ${Object.values(reader)}`;
      return pageDocument(slug, asker, variant, (page) =>
        organizerPage({
          ...page,
          now,
          reader,
          preview: pictureRenderer.pagePictureOf({ title: page.title }),
        }),
      );
    },

    feed: (slug, asker) => feedDocument(slug, asker, "feed", feedOf),

    async picture(slug) {
      const { title } = await find(slug);
      const { version, draw } = pictureRenderer.pagePictureOf({ title });
      return { version, bytes: await draw() };
    },

    async refuseUnder(slug) {
      await find(slug);
      refuse(notUnderPage(slug));
    },
  };
}
