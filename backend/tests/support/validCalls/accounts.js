export default () => ({
  "PATCH /me": { body: { displayName: "Rider", pushEnabled: { joins: true } } },
  "PUT /me/device": { body: { token: "device-1", platform: "ios" } },
  "POST /me/notices/ack": {
    body: { deviceToken: "device-1", noticeIds: ["a"], reminderIds: ["b"] },
  },
});
