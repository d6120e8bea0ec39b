import Joi from "joi";
import { create } from "zustand";
import { JOIN_GATHERING_MS, REMINDER_KINDS } from "#rules";
import { acknowledge, fetchNotices } from "@/api/notices";
import { randomId } from "@/platform/ids";
import {
  getPermission,
  openSettings,
  requestPermission,
  retimeTriggers,
} from "@/platform/notifications";
import PushChannel, { holdReminders, showNotice } from "@/platform/PushChannel";
import { readStored, writeStored } from "@/platform/storage";
import coalesce from "@/utils/coalesce";
import { changeRide, loadRide, markCanceled, useRidesStore } from "./rides";
import { currentRider, onRiderChange, useSessionStore } from "./session";
import { hideToast, replaceToasts, showToast, useToastStore } from "./toast";

const DEVICE_KEY = "deviceToken";
const GRAVEST_FIRST = ["cancel", "change", "join"];

/** `opened` is the notice that the rider last tapped, for the navigator to follow. */
export const useNoticesStore = create(() => ({
  permission: null,
  opened: null,
}));

let registration = null;
/** The notices that the rider was shown, for as long as the server lists them. */
let shownIds = new Set();

/** The rides whose further joins are left on the server for now, where they gather into one notice. */
const gathering = new Set();

function noteShown({ id, kind, rideId }) {
  shownIds.add(id);
  if (kind !== "join") return;
  gathering.add(rideId);
  setTimeout(() => {
    gathering.delete(rideId);
    syncQuietly();
  }, JOIN_GATHERING_MS);
}

export const openNotice = ({ rideId }) =>
  useNoticesStore.setState({ opened: { rideId } });

const isReminder = ({ kind }) => REMINDER_KINDS.includes(kind);

/**
 * One banner shows at a time. The rest wait on the server, which rewords or
 * drops them as their rides change, so only a reminder ever waits here.
 */
function offerBanner(notice) {
  const { toasts } = useToastStore.getState();
  const others = toasts.map((toast) => toast.notice).filter(Boolean);
  if (others.some(({ id }) => id === notice.id)) return;
  const outdates = (other) =>
    ["cancel", "change"].includes(notice.kind) &&
    other?.rideId === notice.rideId;
  if (isReminder(notice) || others.every(outdates)) {
    const banner = { notice, title: notice.title, text: notice.body };
    replaceToasts((toast) => outdates(toast.notice), banner);
  } else {
    replaceToasts((toast) => outdates(toast.notice));
  }
}

/** For when a banner is on the screen. Only then is its notice acknowledged. */
export function bannerShown(notice) {
  if (isReminder(notice) || shownIds.has(notice.id)) return;
  noteShown(notice);
  syncQuietly();
}

/** Hides a toast, and after a banner asks the server for the next. */
export function dismissToast({ id, notice }) {
  hideToast(id);
  if (notice) syncQuietly();
}

onRiderChange(() => replaceToasts(({ notice }) => notice));

export function listenForNotices() {
  PushChannel.onReceive((notice) =>
    notice.opened ? openNotice(notice) : offerBanner(notice),
  );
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

/** No screen may go on saying the opposite of a notice, even when its ride can't be read again. */
async function catchUpWith({ kind, rideId: id, sendAt, body }) {
  if (kind === "join" || !useRidesStore.getState().byId[id]) return;
  if (kind === "cancel") markCanceled(id, sendAt);
  await loadRide({ id }).catch(() =>
    changeRide(id, () => ({ unreadNews: body })),
  );
}

const gravity = ({ kind }) => GRAVEST_FIRST.indexOf(kind);

/** Shows new notices, brings the device's reminders into line, and tells the server what it took. */
export const syncNotices = coalesce(async () => {
  useNoticesStore.setState({ permission: await getPermission() });
  const rider = currentRider();
  if (!rider) {
    await holdReminders([]);
    return;
  }
  // Before any call, since a rider who has crossed a border may be offline.
  await retimeTriggers();
  const deviceToken = await registeredDevice();
  const { notices, reminders } = await fetchNotices();
  // A notice comes again until its acknowledgement gets through.
  const isNew = ({ id, kind, rideId }) =>
    !shownIds.has(id) && !(kind === "join" && gathering.has(rideId));
  await Promise.all(notices.filter(isNew).map(catchUpWith));
  if (rider.id !== currentRider()?.id) return;
  for (const notice of [...notices].sort((a, b) => gravity(a) - gravity(b))) {
    if (isNew(notice) && (await showNotice(notice))) noteShown(notice);
  }
  const heldIds = await holdReminders(reminders);
  shownIds = new Set(
    notices.map(({ id }) => id).filter((id) => shownIds.has(id)),
  );
  await acknowledge(deviceToken, [...shownIds], heldIds);
});

/** A failed sync blocks nothing: the server mails what no device took, and the next ring tries again. */
const syncQuietly = () => syncNotices().catch(() => {});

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
