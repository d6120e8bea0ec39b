import Joi from "joi";
import { create } from "zustand";
import { acknowledge, fetchNotices } from "@/api/notices";
import { randomId } from "@/platform/ids";
import {
  getPermission,
  openSettings,
  requestPermission,
} from "@/platform/notifications";
import PushChannel, { holdReminders, showNotice } from "@/platform/PushChannel";
import { readStored, writeStored } from "@/platform/storage";
import coalesce from "@/utils/coalesce";
import { currentRider, useSessionStore } from "./session";
import { showToast } from "./toast";

const DEVICE_KEY = "deviceToken";

/** `opened` is the notice that the rider last tapped, for the navigator to follow. */
export const useNoticesStore = create(() => ({
  permission: null,
  opened: null,
}));

let registration = null;
let shownIds = [];

export const openNotice = ({ rideId }) =>
  useNoticesStore.setState({ opened: { rideId } });

export function listenForNotices() {
  PushChannel.onReceive((notice) => {
    const { opened, rideId, title, body } = notice;
    if (opened) openNotice(notice);
    else showToast({ rideId, title, text: body });
  });
}

/** This installation's token, registered once for each session. */
async function registeredDevice() {
  const session = useSessionStore.getState().token;
  if (registration?.session !== session) {
    const token =
      (await readStored(DEVICE_KEY, Joi.string().required())) ?? randomId();
    await writeStored(DEVICE_KEY, token);
    await PushChannel.registerDevice(token);
    registration = { session, token };
  }
  return registration.token;
}

/** Shows new notices, brings the device's reminders into line, and tells the server what it took. */
export const syncNotices = coalesce(async () => {
  useNoticesStore.setState({ permission: await getPermission() });
  if (!currentRider()) {
    await holdReminders([]);
    return;
  }
  const deviceToken = await registeredDevice();
  const { notices, reminders } = await fetchNotices();
  const seen = [];
  for (const notice of notices) {
    // A notice comes again when its acknowledgement was lost.
    if (shownIds.includes(notice.id) || (await showNotice(notice)))
      seen.push(notice.id);
  }
  shownIds = seen;
  await acknowledge(deviceToken, seen, await holdReminders(reminders));
});

/** A failed sync blocks nothing: the server mails what no device took, and the next ring tries again. */
export const syncQuietly = () => syncNotices().catch(() => {});

/** Asks the system's question, unless it has been answered. */
export async function offerNotifications() {
  if ((await getPermission()) !== "unasked") return;
  await requestPermission();
  await syncQuietly();
}

export async function openNotificationSettings() {
  if (await openSettings()) return;
  showToast({
    text: "Allow notifications for this site in your browser's settings",
  });
}
