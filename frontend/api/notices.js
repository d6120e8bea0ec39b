import http, { bodyOf } from "./http";

export const putDevice = (token, platform) =>
  http.put("/me/device", { token, platform });

export const fetchNotices = () => bodyOf(http.get("/me/notices"));

export const acknowledge = (deviceToken, noticeIds, reminderIds) =>
  http.post("/me/notices/ack", { deviceToken, noticeIds, reminderIds });
