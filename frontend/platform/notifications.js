import { Linking } from "react-native";
import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
} from "@notifee/react-native";
import { getCalendars } from "expo-localization";
import { HOUR } from "#rules";

// A notice is `{id, kind, rideId, title, body}`, and a reminder adds `sendAt`.

export const DEVICE = { platform: "ios", firesWhenClosed: true };

function permissionOf({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED)
    return "unasked";
  return authorizationStatus === AuthorizationStatus.DENIED
    ? "denied"
    : "granted";
}

/** "granted", "denied" or "unasked". A browser may also give "unavailable". */
export const getPermission = async () =>
  permissionOf(await notifee.getNotificationSettings());

export const requestPermission = async () =>
  permissionOf(await notifee.requestPermission());

/** Resolves to whether the settings opened. */
export async function openSettings() {
  await Linking.openSettings();
  return true;
}

const phoneZone = () => getCalendars()[0].timeZone ?? "";

const notificationOf = ({ id, kind, rideId, title, body }) => ({
  id,
  title,
  body,
  data: { kind, rideId, zone: phoneZone() },
  ios: { sound: "default", threadId: rideId },
});

const noticeOf = ({ id, title, body, data }) => ({ id, title, body, ...data });

/** Resolves to whether the system showed it. */
export async function display(notice) {
  if ((await getPermission()) !== "granted") return false;
  await notifee.displayNotification(notificationOf(notice));
  return true;
}

export const addTrigger = (reminder) =>
  notifee.createTriggerNotification(notificationOf(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.sendAt,
  });

export const removeTriggers = (ids) => notifee.cancelTriggerNotifications(ids);

export async function listTriggers() {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.map(({ notification, trigger }) => ({
    ...noticeOf(notification),
    sendAt: trigger.timestamp,
  }));
}

/**
 * notifee gives iOS a reading of the phone's clock with no zone, so a trigger
 * set in one zone is hours out in the next. This sets each such one again.
 */
export async function retimeTriggers() {
  for (const reminder of await listTriggers()) {
    if (reminder.zone === phoneZone()) continue;
    const late = Date.now() - reminder.sendAt;
    if (late < 0) {
      await addTrigger(reminder);
    } else {
      await removeTriggers([reminder.id]);
      // The server was told not to mail it, and the ride has yet to leave.
      if (late < HOUR) await display(reminder);
    }
  }
}

/** `onOpen` gets a notice that the rider tapped. The system shows due reminders by itself. */
export function listen({ onOpen }) {
  const handle = async ({ type, detail }) => {
    if (type === EventType.PRESS) onOpen(noticeOf(detail.notification));
  };
  notifee.onForegroundEvent(handle);
  notifee.onBackgroundEvent(handle);
}
