import { DAY, toIso } from "#rules";

export const PLACES = {
  douglas: { name: "Douglas", lat: 54.15, lng: -4.48 },
  peel: { name: "Peel", lat: 54.222, lng: -4.691 },
  ramsey: { name: "Ramsey", lat: 54.322, lng: -4.384 },
};

/** A valid `POST /rides` body: Douglas to Ramsey, three days from the clock's now. */
export const rideBody = (clock, fields = {}) => ({
  title: "Test ride",
  ...(!fields.kickoffLocal && { kickoffAt: toIso(clock.now() + 3 * DAY) }),
  startPoint: PLACES.douglas,
  endPoint: PLACES.ramsey,
  ...fields,
});

/** `get`, `post`, `put`, `patch` and `delete`, each giving `{status, headers, body}`. */
export function clientOf(url, token) {
  const call = (method) => async (path, body) => {
    const reply = await fetch(url + path, {
      method,
      redirect: "manual",
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
      },
      body: JSON.stringify(body),
    });
    const { status, headers } = reply;
    const isJson = headers.get("content-type")?.includes("json");
    return {
      status,
      headers,
      body: await (isJson ? reply.json() : reply.text()),
    };
  };
  return {
    get: call("GET"),
    post: call("POST"),
    put: call("PUT"),
    patch: call("PATCH"),
    delete: call("DELETE"),
  };
}

/** The body of a reply that had to succeed. */
export async function bodyOf(call) {
  const { status, body } = await call;
  if (status < 300) return body;
  throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
}

/**
 * `signIn(displayName?, email?)` for a server, giving a client with the rider's
 * `id`, `email` and `token`, and `postRide(fields)`, `join(ride)`, `leave(ride)`.
 */
export function signInHelper({ url, clock, codeFor }) {
  let count = 0;
  return async (displayName, email) => {
    count += 1;
    email ??= `rider-${count}-${new URL(url).port}@example.test`;
    const name = displayName ?? `Rider ${count}`;
    const guest = clientOf(url);
    await bodyOf(guest.post("/auth/code", { email }));
    const code = await codeFor(email);
    const { token, user } = await bodyOf(
      guest.post("/auth/verify", { email, code }),
    );
    const client = clientOf(url, token);
    await bodyOf(client.patch("/me", { displayName: name }));
    const rsvp = (state) => (ride) =>
      bodyOf(client.put(`/rides/${ride.id}/rsvp`, { state }));
    return {
      ...client,
      id: user.id,
      displayName: name,
      email,
      token,
      postRide: (fields) =>
        bodyOf(client.post("/rides", rideBody(clock, fields))),
      join: rsvp("going"),
      leave: rsvp("canceled"),
    };
  };
}
