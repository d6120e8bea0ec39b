import { DAY, MESSAGES } from "#rules";
import lockActiveUser from "../../lib/database/activeUser.js";
import { prepareRead, transact } from "../../lib/database/index.js";
import { isSlug, newSlug } from "../../utils/ids.js";
import { refuse } from "../../utils/refusals.js";

/**
 * An organizer's page. The share module draws it.
 *
 * @typedef {object} OrganizerPage
 * @property {string} organizerId
 * @property {string} title
 * @property {string} url
 */

const NO_PAGE = {
  status: 404,
  code: "pageNotFound",
  message: "You have no page",
};

export const USES = ["db", "clock", "config"];

export default function createPagesService({ db, clock, config }) {
  const viewOf = ({ title, slug }) => ({
    title,
    url: `${config.publicUrl}/p/${slug}`,
  });
  const theirs = (from, id) => from("pages").where({ id });
  const readBySlug = prepareRead(db, (arg) =>
    db("pages").select("id", "title", "feedUntil").where("slug", arg("slug")),
  );

  /** `from` is the database, or a transaction that is open. */
  async function pageOf(from, userId) {
    const row = await theirs(from, userId).first();
    return row ? viewOf(row) : null;
  }

  async function findIf(slug, isServed) {
    const row = isSlug(slug) && (await readBySlug({ slug }))[0];
    if (!row || !isServed(row)) return null;
    const title = row.title || MESSAGES.formerRider;
    return { organizerId: row.id, ...viewOf({ title, slug }) };
  }

  return {
    pageOf,

    find: async (userId) => (await pageOf(db, userId)) ?? refuse(NO_PAGE),

    /** Makes the page, or gives it a new title at the same address. */
    save: (id, title) =>
      transact(db, async (trx) => {
        await lockActiveUser(trx, id);
        const now = clock.now();
        const [row] = await trx("pages")
          .insert({
            id,
            slug: newSlug(),
            title,
            createdAt: now,
            updatedAt: now,
          })
          .onConflict("id")
          .merge(["title", "updatedAt"])
          .returning(["title", "slug"]);
        return viewOf(row);
      }),

    async remove(userId) {
      if (!(await theirs(db, userId).delete())) refuse(NO_PAGE);
    },

    /** @returns {Promise<?OrganizerPage>} */
    findBySlug: (slug) => findIf(slug, ({ feedUntil }) => feedUntil === null),

    /** The same, but for the calendar feed, which outlasts a deleted account's page. */
    findFeedBySlug: (slug) =>
      findIf(slug, ({ feedUntil }) => (feedUntil ?? Infinity) > clock.now()),

    /**
     * A calendar whose feed stops answering keeps its rides as if they were on.
     * So the address stays, with no title, until the day after the last of them.
     */
    forgetUser(trx, userId, listedUntil) {
      const feedUntil = listedUntil + DAY;
      return feedUntil > clock.now()
        ? theirs(trx, userId).update({ title: "", feedUntil })
        : theirs(trx, userId).delete();
    },

    async prune() {
      await db("pages").where("feedUntil", "<", clock.now()).delete();
    },
  };
}
