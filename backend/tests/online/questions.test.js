import { existsSync } from "node:fs";
import path from "node:path";
import dotenv from "dotenv";
import fc from "fast-check";
import { parseConnectionUrl } from "nodemailer/lib/shared";
import { ROOT } from "../../../scripts/hashFiles.js";
import { readDomain } from "../../scripts/setup/answers.js";
import askOperator from "../../scripts/setup/questions.js";
import withSettings from "../../scripts/setup/settingsFile.js";
import { closeAfterEach, tempDirFor } from "../support/cleanup.js";
import { startMailServer } from "../support/mailServer.js";
import { needs } from "../support/needs.js";
import { startProgram } from "./installation.js";

const keep = closeAfterEach();

const STORED = {
  PUBLIC_URL: "https://rides.example.test",
  CONTACT_EMAIL: "o'brien@example.test",
  SMTP_URL: "smtps://club%40example.test:secret@mail.example.test",
  MAIL_FROM: "Ride Organizer <club@example.test>",
};

/** Answers each question by its first words, and the rest with Enter. */
async function answer(answers, { flags = {}, stored = {} } = {}) {
  const asked = [];
  async function ask(question, { fallback = "", read = String }) {
    asked.push(question);
    const key = Object.keys(answers).find((start) =>
      question.startsWith(start),
    );
    return read(answers[key] ?? fallback);
  }
  return { ...(await askOperator(ask, { flags, stored })), asked };
}

test("any password, typed as it is, comes back whole from the settings file", () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(
        fc.string({ minLength: 1 }),
        fc.string({ unit: "grapheme", minLength: 1 }),
      ),
      async (pass) => {
        const { settings } = await answer(
          { "Mail password": pass },
          { stored: STORED },
        );
        const read = dotenv.parse(withSettings(null, settings));
        expect(read).toEqual(settings);
        expect(parseConnectionUrl(read.SMTP_URL).auth).toEqual({
          user: "club@example.test",
          pass,
        });
      },
    ),
    { seed: 1 },
  ));

test("Enter at every question changes nothing, and a flag changes only its setting", async () => {
  expect(await answer({}, { stored: STORED })).toMatchObject({
    settings: STORED,
    region: undefined,
  });
  expect(
    await answer({}, { stored: STORED, flags: { domain: "new.example.test" } }),
  ).toEqual({
    settings: { ...STORED, PUBLIC_URL: "https://new.example.test" },
    asked: [],
  });
});

test("another mail server is not given the old password", async () => {
  const { settings } = await answer(
    { "Mail server": "other.example.test", "Mail user": "club@example.test" },
    { stored: STORED },
  );
  expect(settings.SMTP_URL).toBe(
    "smtp://club%40example.test@other.example.test:587",
  );
});

test("the sender follows the account unless it was chosen, and a missing password is asked for", async () => {
  const flags = { smtp: "smtps://new%40example.test@mail.example.test" };
  const after = async (stored) =>
    (await answer({ "Mail password": "a/b" }, { stored, flags })).settings;
  expect(await after(STORED)).toMatchObject({
    SMTP_URL: "smtps://new%40example.test:a%2Fb@mail.example.test",
    MAIL_FROM: "Ride Organizer <new@example.test>",
  });
  const MAIL_FROM = "Our Club <rides@example.test>";
  expect(await after({ ...STORED, MAIL_FROM })).toMatchObject({ MAIL_FROM });
});

test("a domain may be pasted, and is never more than a name", () => {
  expect(readDomain("HTTP://Rides.Example.test/")).toBe("rides.example.test");
  expect(readDomain("mòto.example.test")).toBe("xn--mto-cna.example.test");
  for (const bad of [
    "",
    "a.test/rides",
    "a.test {",
    "a.test,b.test",
    "*.a.test",
    "me@a.test",
    "{$HOME}",
    "192.0.2.1",
  ])
    expect(() => readDomain(bad)).toThrow("--domain");
});

test("the operator's own lines in the settings stay as they are", () => {
  const text = "# Ours\nPORT=1\nLOG_LEVEL='warn'\nPORT = 2\n";
  expect(withSettings(text, { PORT: "3", LOG_LEVEL: "warn" })).toBe(
    "# Ours\nLOG_LEVEL='warn'\nPORT=3\n",
  );
  expect(() => withSettings(text, { MAIL_FROM: "a\nHOST=b" })).toThrow(
    "line break",
  );
});

needs("script")("on a terminal", () => {
  test("a slip is asked about again, the password is not shown, and a refused mail installs nothing", async () => {
    const password = " p@ss/wörd#%41";
    const mail = await keep(startMailServer({ password }));
    mail.refusalOf = (command) => command === "MAIL" && "553 Not your address";
    const root = path.join(await tempDirFor(keep), "root");
    const command = `"${process.execPath}" bin/ride-organizer.js setup --root "${root}"`;
    const setup = await keep(
      startProgram(["script", "-qec", command, "/dev/null"], { cwd: ROOT }),
    );
    for (const [question, typed] of [
      ["Domain", "not a domain"],
      ["Give a domain", "localhost"],
      ["Your e-mail", "secretary@example.test"],
      ["Mail server", "127.0.0.1"],
      ["Mail port", new URL(mail.url).port],
      ["Mail user", "club"],
      ["Mail password", password],
      ["Sender", ""],
      ["Region", ""],
    ]) {
      (await setup.printed(question)).type(`${typed}\r`);
    }
    expect(await setup.exited).toBe(1);
    expect(setup.output).toMatch(/refused the sender.*Not your address/);
    expect(setup.output).not.toMatch(/p@ss|p%40ss/);
    expect(existsSync(root)).toBe(false);
  });
});
