import { create, isCancel } from "axios";
import { MESSAGES } from "#rules";
import { SERVER_URL } from "@/config/server";
import { reportError } from "@/platform/crashReports";

const TIMEOUT_MS = 15_000;

/** What a call needs to know of the stores, which fill these in. */
export const httpHooks = {
  token: () => null,
  isOnline: () => true,
  onReply() {},
  async onNoReply() {},
  async onUnauthorized() {},
};

const http = create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS });

const failure = (message, fields) =>
  Object.assign(new Error(message), {
    offline: false,
    timedOut: false,
    canceled: false,
    ...fields,
  });

function failureOf(error) {
  if (isCancel(error)) return failure("Canceled", { canceled: true });
  if (error.response) {
    const { status, data } = error.response;
    const message = data?.message ?? "Something went wrong. Try again";
    return failure(message, { status, code: data?.code, data });
  }
  if (["ECONNABORTED", "ETIMEDOUT"].includes(error.code)) {
    return failure("The server took too long to answer", { timedOut: true });
  }
  return failure(
    httpHooks.isOnline() ? "Can't reach the server" : MESSAGES.offline,
    { offline: true },
  );
}

/** Reports the route's pattern and the status only: never an id, a query or a body. */
function reportFailedCall({ config, response, code }) {
  const pattern = config.url.replace(
    /^\/(accounts|rides|r|public\/rides|me\/routes)\/(by-slug\/)?[^/]+/,
    "/$1/$2:id",
  );
  const outcome = response?.status ?? code;
  reportError(
    new Error(`${config.method.toUpperCase()} ${pattern} ${outcome}`),
  );
}

http.interceptors.request.use((config) => {
  // Reads are always tried, since a browser calls itself offline even when the server is on this machine.
  if (config.method !== "get" && !httpHooks.isOnline()) {
    throw new Error(MESSAGES.offline);
  }
  const token = httpHooks.token();
  if (token) config.headers.set("Authorization", `Bearer ${token}`, false);
  return config;
});

http.interceptors.response.use(
  (response) => {
    httpHooks.onReply();
    return response;
  },
  async (error) => {
    if (error.code === "ERR_NETWORK") await httpHooks.onNoReply();
    const failed = failureOf(error);
    const sentToken = error.config?.headers.get("Authorization");
    if (failed.status === 401 && sentToken === `Bearer ${httpHooks.token()}`) {
      await httpHooks.onUnauthorized();
    }
    if (error.config && !failed.canceled && httpHooks.isOnline()) {
      reportFailedCall(error);
    }
    throw failed;
  },
);

/** A call's reply body. */
export const bodyOf = async (call) => (await call).data;

/** `{name, text}` of a GPX file. */
export async function fetchGpxAt(path) {
  const { data, headers } = await http.get(path, { responseType: "text" });
  const name = /filename="?([\w.-]+)/.exec(headers["content-disposition"])?.[1];
  return { name: name ?? "route.gpx", text: data };
}

/** Rejects with an Error that has `{status, code, message, data, offline, timedOut, canceled}`. */
export default http;
