import { files, launch, press, startPhone } from "./support/wholeApp";
import { hash } from "node:crypto";
import { Alert, Linking, Share } from "react-native";
import { AuthorizationStatus } from "@notifee/react-native";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import Constants from "expo-constants";
import { shareAsync } from "expo-sharing";
import { defineTask } from "expo-task-manager";
import { DAY, LONG_CODE_START, toIso } from "#rules";
import * as account from "@/api/account";
import http from "@/api/http";
import * as rides from "@/api/rides";
import { writeStored } from "@/platform/storage";
import { openNotice, useNoticesStore } from "@/stores/notices";
import { useSessionStore } from "@/stores/session";
import { restoreSignIn } from "@/stores/signIn";
import { phone } from "./support/notifeeMock";

const FROM_APPLE = {
  user: "000001.test",
  identityToken: "token",
  authorizationCode: "code",
  fullName: null,
};

let server, sessionOf, ride;

beforeAll(async () => {
  server = await startPhone();
  ({ sessionOf } = server);
  const { api } = await sessionOf("rider-a@example.test", "Rider A");
  ({ data: ride } = await api.post("/rides", {
    title: "Breakfast run",
    kickoffAt: toIso(Date.now() + DAY),
    notes: "Menu at https://cafe.example/menu",
    startPoint: { name: "Douglas", lat: 54.15, lng: -4.48 },
    endPoint: { name: "Ramsey", lat: 54.32, lng: -4.38 },
  }));
});

beforeEach(() => {
  phone.reset();
  useSessionStore.setState({ token: null, user: null });
});

afterAll(() => server.close());

test("a guest opens a nearby ride, and shares its link and its GPX, and follows its links", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  jest
    .spyOn(rides, "fetchGpx")
    .mockResolvedValue({ name: "run.gpx", text: "<gpx/>" });
  launch();
  fireEvent.press(await screen.findByText("From Douglas · 10 km away"));

  await screen.findByText("Notes");
  await press("Share");
  expect(share.mock.lastCall[0].message.split("\n")).toEqual([
    "Breakfast run",
    expect.stringMatching(/from Douglas$/),
    ride.shareUrl,
  ]);
  await press("Garmin", "radio");
  await press(/Download the GPX/);
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      "file:///cache/run.gpx",
      expect.anything(),
    ),
  );
  expect(rides.fetchGpx).toHaveBeenCalledWith(ride.shareSlug, "garmin.gpx");
  expect(files).toEqual({ "file:///cache/run.gpx": "<gpx/>" });

  const open = jest.spyOn(Linking, "openURL").mockResolvedValue();
  for (const name of ["Navigate", "Add to calendar", /cafe\.example/]) {
    await press(name, "link");
  }
  expect(open.mock.calls.flat()).toEqual([
    "https://maps.apple.com/directions?destination=54.15000,-4.48000&mode=driving",
    `${ride.shareUrl}/ride.ics`,
    "https://cafe.example/menu",
  ]);
});

test("the public link opens the ride, and Apple sign-in completes a guest's RSVP", async () => {
  const { token, user } = await sessionOf("rider-b@example.test", "Rider B");
  jest.spyOn(account, "fetchSignInMethods").mockResolvedValue({ apple: true });
  const verify = jest
    .spyOn(account, "verifyApple")
    .mockResolvedValue({ token, user });
  signInAsync
    .mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" })
    .mockResolvedValue(FROM_APPLE);
  phone.reset(AuthorizationStatus.NOT_DETERMINED);
  launch(`https://rides.example.test/r/${ride.shareSlug}?v=1`);

  await press("I'm going");
  await press("Sign in with Apple");
  await press("Sign in with Apple");

  await screen.findByText("Including you");
  expect(verify.mock.calls).toEqual([
    [
      {
        identityToken: "token",
        authorizationCode: "code",
        nonce: expect.any(String),
      },
    ],
  ]);
  const [[first], [second]] = signInAsync.mock.calls;
  expect(second.nonce).toBe(hash("sha256", verify.mock.lastCall[0].nonce));
  expect(second.nonce).not.toBe(first.nonce);
  expect(second.requestedScopes).toContain(AppleAuthenticationScope.FULL_NAME);
  await waitFor(async () =>
    expect((await rides.fetchRide(ride.id)).goingCount).toBe(1),
  );
  expect(phone.authorizationStatus).toBe(AuthorizationStatus.AUTHORIZED);
});

test.each([
  ["Tester", "Test Tester"],
  ["With-A-Family-Name-That-Is-Too-Long", "Test"],
])(
  "a new account is named from Apple's sheet, which said Test %s on a try that failed",
  async (familyName, displayName) => {
    const email = `${familyName}@example.test`;
    const session = await account.verifyCode(email, "123456");
    jest
      .spyOn(account, "fetchSignInMethods")
      .mockResolvedValue({ apple: true });
    jest
      .spyOn(account, "verifyApple")
      .mockRejectedValueOnce(new Error("Can't reach the server"))
      .mockResolvedValue(session);
    const fullName = { givenName: "Test", familyName };
    signInAsync
      .mockResolvedValueOnce({ ...FROM_APPLE, fullName })
      .mockResolvedValue(FROM_APPLE);
    launch("rideorganizer://profile");

    await press("Sign in");
    await press("Sign in with Apple");
    await screen.findByText("Can't reach the server");
    await press("Sign in with Apple");
    await screen.findByText(new RegExp(`^Others see you as ${displayName},`));
    expect(await account.fetchMe()).toMatchObject({ displayName });
  },
);

test("a build for a free Apple ID offers no Apple sign-in, and Sign-in links to the privacy page", async () => {
  const open = jest.spyOn(Linking, "openURL").mockResolvedValue();
  jest.spyOn(account, "fetchSignInMethods").mockResolvedValue({ apple: true });
  const setting = jest.replaceProperty(
    Constants.expoConfig.extra,
    "appleSignIn",
    false,
  );
  launch("rideorganizer://sign-in");

  await screen.findByLabelText("E-mail address");
  await press("Privacy and contact", "link");
  expect(open).toHaveBeenLastCalledWith("https://rides.example.test/privacy");
  expect(screen.queryByText("Sign in with Apple")).toBeNull();
  setting.restore();
});

test("Profile leads to Settings when notifications are denied, and asks before signing out", async () => {
  const { token, user } = await sessionOf("rider-c@example.test", "Rider C");
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const alert = jest.spyOn(Alert, "alert");
  phone.reset(AuthorizationStatus.DENIED);
  useSessionStore.setState({ token, user });
  launch("rideorganizer://profile");

  await press("Turn on in Settings");
  expect(openSettings).toHaveBeenCalled();
  await press("Sign out");
  await act(async () =>
    alert.mock.lastCall[2].find(({ text }) => text === "Sign out").onPress(),
  );
  await screen.findByText("You're browsing as a guest");
});

test("a sheet steps aside for the ride that a notice opens, and keeps its text", async () => {
  const { api } = await sessionOf("rider-f@example.test", "Rider F");
  const { title, kickoffAt, startPoint, endPoint } = ride;
  const { data: other } = await api.post("/rides", {
    title: "Other run",
    kickoffAt,
    startPoint,
    endPoint,
    audience: "link",
  });
  const label = /^What is wrong/;
  launch(`https://rides.example.test/r/${ride.shareSlug}`);
  await press("More");
  await press("Report this ride");
  fireEvent.changeText(await screen.findByLabelText(label), title);

  await act(async () => openNotice({ rideId: other.id }));
  await screen.findByText("Other run");
  expect(
    screen.queryByLabelText(label, { includeHiddenElements: true }),
  ).toBeNull();
  await press("Back");
  expect((await screen.findByLabelText(label)).props.value).toBe(title);
  await press("Send report");
  await screen.findByText("Nobody was mailed");
  useNoticesStore.setState({ opened: null });
});

test("the background task syncs with no screen drawn", async () => {
  const { token, user } = await sessionOf("rider-d@example.test", "Rider D");
  useSessionStore.setState({ token, user });
  const get = jest.spyOn(http, "get");
  const [[, task]] = defineTask.mock.calls;
  expect(await task()).toBe(1);
  expect(get).toHaveBeenCalledWith("/me/notices");
});

test("an app that was closed at the code step starts there again, and still joins", async () => {
  const email = "rider-e@example.test";
  await sessionOf(email, "Rider E");
  await writeStored("signIn", {
    email,
    codeSent: true,
    joining: { id: ride.id },
    at: Date.now(),
  });
  await restoreSignIn();
  launch();

  const verify = jest.spyOn(account, "verifyCode");
  const field = await screen.findByLabelText("Code");
  // The start of a long code is no try.
  fireEvent.changeText(field, LONG_CODE_START);
  fireEvent.changeText(field, "123456");

  await screen.findByText("Including you");
  expect(verify.mock.calls).toEqual([[email, "123456"]]);
  await waitFor(async () =>
    expect((await rides.fetchRide(ride.id)).attendees).toContainEqual(
      expect.objectContaining({ displayName: "Rider E" }),
    ),
  );
});
