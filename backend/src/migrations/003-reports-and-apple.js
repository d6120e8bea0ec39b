// Adds reports of rides, and what revoking an Apple sign-in needs.

export const up = (db) =>
  db.schema
    .createTable("appleGrants", (table) => {
      table.text("id").primary();
      table.text("userId").references("users.id").index();
      table.text("code");
      table.text("refreshToken");
      table.bigInteger("since").notNullable();
      table.bigInteger("dueAt").index();
      table.integer("tries").notNullable().defaultTo(0);
    })
    .createTable("reportMails", (table) => {
      table.text("id").primary();
      table.bigInteger("mailAt");
      table.integer("mailTries").notNullable().defaultTo(0);
    })
    .createTable("reports", (table) => {
      table.text("id").primary();
      table
        .text("rideId")
        .notNullable()
        .references("rides.id")
        .onDelete("cascade")
        .index();
      table.text("mailId").references("reportMails.id").onDelete("cascade");
      table.text("reason").notNullable();
      table.bigInteger("createdAt").notNullable();
    });

export { down } from "./001-first.js";
