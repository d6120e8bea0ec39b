// Gives saved routes a revision.

export async function up(db) {
  await db.schema.alterTable("savedRoutes", (table) => {
    table.integer("revision").notNullable().defaultTo(1);
  });
}

export { down } from "./001-first.js";
