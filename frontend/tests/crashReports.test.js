const mockFirebase = {
  getCrashlytics: jest.fn(() => "instance"),
  recordError: jest.fn(),
};
const mockLoadFirebase = jest.fn(() => mockFirebase);

jest.mock("@react-native-firebase/crashlytics", () => mockLoadFirebase());

/** Loads the app's HTTP client afresh, with every call answered by `status`. */
function launch({ crashReports, status }) {
  jest.resetModules();
  jest.clearAllMocks();
  require("expo-constants").default.expoConfig.extra.crashReports =
    crashReports;
  const { default: http, httpHooks } = require("@/api/http");
  httpHooks.token = () => "secret-token";
  http.defaults.adapter = async (config) => {
    throw Object.assign(new Error("failed"), {
      config,
      response: {
        status,
        data: { message: "No account for rider-a@example.test" },
      },
    });
  };
  return http;
}

test("without the operator's Firebase file, Firebase is never loaded", async () => {
  const http = launch({ crashReports: false, status: 503 });
  await expect(http.get("/me")).rejects.toMatchObject({ status: 503 });
  expect(mockLoadFirebase).not.toHaveBeenCalled();
});

test("with it, Crashlytics starts at launch, which installs its handlers", () => {
  launch({ crashReports: true });
  expect(mockFirebase.getCrashlytics).toHaveBeenCalledTimes(1);
});

test.each([
  ["put", "/rides/a1b2c3/rsvp", "PUT /rides/:id/rsvp 500"],
  ["get", "/rides/by-slug/abcde12345", "GET /rides/by-slug/:id 500"],
  ["get", "/r/abcde12345/route.gpx", "GET /r/:id/route.gpx 500"],
  ["get", "/public/rides/abcde12345", "GET /public/rides/:id 500"],
  ["get", "/rides", "GET /rides 500"],
  ["post", "/auth/verify", "POST /auth/verify 500"],
])(
  "a failed %s %s is recorded as its pattern and status alone",
  async (method, url, recorded) => {
    const http = launch({ crashReports: true, status: 500 });
    const call = {
      method,
      url,
      params: { lat: 54.15 },
      data: { email: "rider-a@example.test" },
    };
    await expect(http.request(call)).rejects.toMatchObject({ status: 500 });
    const [[instance, error]] = mockFirebase.recordError.mock.calls;
    expect([instance, error.message, Object.keys(error)]).toEqual([
      "instance",
      recorded,
      [],
    ]);
  },
);
