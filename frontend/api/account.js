import http, { bodyOf } from "./http";

export const fetchSignInMethods = () => bodyOf(http.get("/auth/methods"));

export const requestCode = (email) => http.post("/auth/code", { email });

export const verifyCode = (email, code) =>
  bodyOf(http.post("/auth/verify", { email, code }));

export const verifyApple = (proof) => bodyOf(http.post("/auth/apple", proof));

const asSession = (token) => ({
  headers: { Authorization: `Bearer ${token}` },
});

export const revokeToken = (token) =>
  http.post("/auth/sign-out", undefined, asSession(token));

export const rememberSession = () => http.post("/auth/remember");

export const recoverSession = () => bodyOf(http.post("/auth/recover"));

/** Names the account of a session that the app has yet to take up. */
export const nameAccount = (token, displayName) =>
  bodyOf(http.patch("/me", { displayName }, asSession(token)));

export const fetchMe = () => bodyOf(http.get("/me"));

export const patchMe = (changes) => bodyOf(http.patch("/me", changes));

export const deleteMe = () => http.delete("/me");

export const fetchAccountState = (id) =>
  bodyOf(http.get(`/accounts/${encodeURIComponent(id)}`));

export const fetchMyRides = () => bodyOf(http.get("/me/rides"));

export const fetchMyStats = () => bodyOf(http.get("/me/stats"));

export const putMyPage = (title) => bodyOf(http.put("/me/page", { title }));

export const deleteMyPage = () => http.delete("/me/page");
