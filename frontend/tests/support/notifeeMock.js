// Stands in for notifee on iOS, behind the library's own validators: at most 64
// triggers, each a reading of the clock with no zone, and nothing shown without
// permission.
import validateNotification from "@notifee/react-native/dist/validators/validateNotification";
import validateTrigger from "@notifee/react-native/dist/validators/validateTrigger";

// It would only log that a notification for iOS is none for Android.
jest.mock(
  "@notifee/react-native/dist/validators/validateAndroidNotification",
  () => () => ({}),
);

const IOS_TRIGGER_LIMIT = 64;

export {
  AuthorizationStatus,
  EventType,
} from "@notifee/react-native/dist/types/Notification";
export { TriggerType } from "@notifee/react-native/dist/types/Trigger";

const AUTHORIZED = 1;

/** What the phone's clock reads at a time, as text that sorts. */
const clockAt = (time) =>
  new Date(time).toLocaleString("sv", { timeZone: phone.zone });

export const phone = {
  reset(authorizationStatus = AUTHORIZED) {
    Object.assign(phone, {
      authorizationStatus,
      zone: "Europe/Paris",
      triggers: [],
      shown: [],
    });
  },

  /** Shows the triggers that are due, as the system does with the app closed. */
  fireDue() {
    const due = phone.triggers.filter(
      ({ firesAt }) => firesAt <= clockAt(Date.now()),
    );
    phone.triggers = phone.triggers.filter((held) => !due.includes(held));
    due.forEach(({ notification }) => show(notification));
  },
};
phone.reset();

function show(notification) {
  if (phone.authorizationStatus === AUTHORIZED) phone.shown.push(notification);
}

const settings = () => ({ authorizationStatus: phone.authorizationStatus });

export default {
  getNotificationSettings: async () => settings(),
  async requestPermission() {
    phone.authorizationStatus &&= AUTHORIZED;
    return settings();
  },
  displayNotification: async (notification) =>
    show(validateNotification(notification)),
  async createTriggerNotification(givenNotification, givenTrigger) {
    const notification = validateNotification(givenNotification);
    const trigger = validateTrigger(givenTrigger);
    phone.triggers = phone.triggers
      .filter((held) => held.notification.id !== notification.id)
      .concat({ notification, trigger, firesAt: clockAt(trigger.timestamp) })
      .slice(0, IOS_TRIGGER_LIMIT);
  },
  getTriggerNotifications: async () =>
    phone.triggers.map(({ notification, trigger }) => ({
      notification,
      trigger,
    })),
  async cancelTriggerNotifications(ids) {
    phone.triggers = phone.triggers.filter(
      ({ notification }) => !ids.includes(notification.id),
    );
  },
  onForegroundEvent(handler) {
    phone.emit = handler;
  },
  onBackgroundEvent() {},
};
