import { DAY, MINUTE } from "#rules";
import { refuse } from "../../utils/refusals.js";
import { feedOf } from "./downloads/calendar.js";
import { fingerprintOf, pack } from "./packed.js";
import organizerPage from "./page/organizerPage.js";
import { publicSummaryOf } from "./publicView.js";
import { PAGE_NOT_FOUND, notUnderPage } from "./refusals.js";

// The longest ride, with every pause at its longest, is over within this.
const PAGE_DAYS_BACK = 7;
// A subscriber's calendar loses a ride when the feed does.
const FEED_DAYS_BACK = 90;

/** All that is served under an organizer's page. */
export default function createOrganizerLink(deps) {
  const { pages, rides, clock, documents, pictureRenderer } = deps;
  const find = async (slug) =>
    (await pages.findBySlug(slug)) ?? refuse(PAGE_NOT_FOUND);

  /** As with a ride, every request reads a stamp, and all else is cached under it. */
  async function document(slug, variant, daysBack, make) {
    const { organizerId, title, url } = await find(slug);
    const since = (Math.floor(clock.now() / DAY) - daysBack) * DAY;
    const keyNow = async () => {
      const stamp = await rides.stampOfPage(organizerId, since);
      return `p${slug} ${variant} ${fingerprintOf(`${stamp} ${title}`)}`;
    };
    const key = await keyNow();
    if (documents.has(key)) return documents.get(key);
    const listed = await rides.listOnPage(organizerId, since);
    const packed = pack(
      make({ title, url, rides: listed.map(publicSummaryOf) }),
    );
    // A going count that changed during the read can change back.
    if (key === (await keyNow())) documents.set(key, packed);
    return packed;
  }

  return {
    page(slug, reader) {
      const now = clock.now();
      const variant = `${Math.floor(now / MINUTE)} ${Object.values(reader)}`;
      return document(slug, variant, PAGE_DAYS_BACK, (page) =>
        organizerPage({
          ...page,
          now,
          reader,
          preview: pictureRenderer.pagePictureOf({ title: page.title }),
        }),
      );
    },

    feed: (slug) => document(slug, "feed", FEED_DAYS_BACK, feedOf),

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
