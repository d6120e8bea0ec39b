import Joi from "joi";
import { textField } from "../../rules/fields.js";
import { RIDE_FIELDS } from "../../rules/rideFields.js";

// The rows go in before anything that follows the table is loaded.
Object.assign(RIDE_FIELDS, {
  phone: {
    label: "leader's phone",
    schema: textField("Phone", { min: 0, max: 20 }),
    fallback: "",
  },
  gateCode: {
    label: "gate code",
    schema: Joi.string(),
    fallback: null,
    isNews: true,
    isLong: true,
  },
  level: {
    label: "level",
    schema: Joi.string().valid("easy", "hard"),
    fallback: "easy",
    isPublic: true,
    isNews: true,
    outlivesAccount: true,
  },
});
const { bodyOf, rideBody } = await import("./support/client.js");
const { startTestServer } = await import("./support/testServer.js");

const DEFAULTS = { phone: "", gateCode: null, level: "easy" };
const GIVEN = { phone: "555 0100", gateCode: "open sesame", level: "hard" };

let server, organizer;
beforeAll(async () => {
  server = await startTestServer();
  organizer = await server.signIn();
});
afterAll(() => server.close());

const read = (address) => bodyOf(server.guest.get(address));

describe("a field added to the table", () => {
  test("is validated, defaulted, stored and replied", async () => {
    const tooLong = rideBody(server.clock, { phone: "5".repeat(21) });
    expect((await organizer.post("/rides", tooLong)).body.message).toBe(
      "Phone can be up to 20 characters",
    );
    const { id, ...posted } = await organizer.postRide();
    expect(posted).toMatchObject(DEFAULTS);
    await bodyOf(organizer.patch(`/rides/${id}`, GIVEN));
    await bodyOf(organizer.patch(`/rides/${id}`, { title: "Renamed" }));
    expect(await read(`/rides/${id}`)).toMatchObject(GIVEN);

    const [card] = (await bodyOf(organizer.get("/me/rides"))).posted;
    expect(card).toMatchObject({ phone: GIVEN.phone, level: "hard" });
    expect(card).not.toHaveProperty("gateCode");
    expect(
      await bodyOf(organizer.patch(`/rides/${id}`, DEFAULTS)),
    ).toMatchObject(DEFAULTS);
  });

  test("has its default in a ride that was stored without it", async () => {
    const { id } = await organizer.postRide(GIVEN);
    const stored = () => server.db("rides").where({ id });
    const { level, ...card } = JSON.parse((await stored().first()).card);
    await stored().update({ card: JSON.stringify(card) });
    expect((await read(`/rides/${id}`)).level).toBe("easy");
  });

  test("is documented", async () => {
    const { paths, components } = await read("/api-docs/openapi.json");
    const addedTo = ({ properties }) =>
      Object.keys(GIVEN).filter((key) => key in properties);
    const { content } = paths["/rides"].post.requestBody;
    expect(addedTo(content["application/json"].schema)).toHaveLength(3);
    expect(addedTo(components.schemas.Ride)).toHaveLength(3);
    expect(addedTo(components.schemas.PublicRide)).toEqual(["level"]);
  });

  test("is news, or public, only when its row says so", async () => {
    const ride = await organizer.postRide({ ...GIVEN, level: "easy" });
    const rider = await server.signIn();
    await rider.join(ride);
    const edit = (body) => bodyOf(organizer.patch(`/rides/${ride.id}`, body));
    expect((await edit({ phone: "555 0199" })).changes).toEqual([]);
    await edit({ level: "hard", gateCode: "shut sesame" });
    const [notice] = (await bodyOf(rider.get("/me/notices"))).notices;
    expect(notice.body).toContain(
      "The gate code is now shut sesame, was open sesame\nThe level is now hard, was easy",
    );
    const view = await read(`/public/rides/${ride.shareSlug}`);
    const page = await read(`/r/${ride.shareSlug}`);
    expect(JSON.stringify(view) + page).not.toMatch(/555 01|sesame/);
  });

  test("is erased with its organizer's account, unless its row keeps it", async () => {
    const leaver = await server.signIn();
    const { id } = await leaver.postRide(GIVEN);
    await bodyOf(leaver.delete("/me"));
    expect(await read(`/rides/${id}`)).toMatchObject({
      ...DEFAULTS,
      level: "hard",
    });
  });
});
