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
    db("pages").select("id", "title").where("slug", arg("slug")),
  );

  /** `from` is the database, or a transaction that is open. */
  async function pageOf(from, userId) {
    const row = await theirs(from, userId).first();
    return row ? viewOf(row) : null;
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
    async findBySlug(slug) {
      const row = isSlug(slug) && (await readBySlug({ slug }))[0];
      if (!row) return null;
      return { organizerId: row.id, ...viewOf({ title: row.title, slug }) };
    },

    forgetUser: (trx, userId) => theirs(trx, userId).delete(),
  };
}
