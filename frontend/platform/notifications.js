import { Linking } from "react-native";
import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
} from "@notifee/react-native";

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

const notificationOf = ({ id, kind, rideId, title, body }) => ({
  id,
  title,
  body,
  data: { kind, rideId },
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
  return triggers.map(({ notification }) => noticeOf(notification));
}

/** `onOpen` gets a notice that the rider tapped. The system shows due reminders by itself. */
export function listen({ onOpen }) {
  const handle = async ({ type, detail }) => {
    if (type === EventType.PRESS) onOpen(noticeOf(detail.notification));
  };
  notifee.onForegroundEvent(handle);
  notifee.onBackgroundEvent(handle);
}
