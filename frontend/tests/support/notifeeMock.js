// Stands in for notifee on iOS: at most 64 triggers, none in the past, and
// nothing shown without permission.
const IOS_TRIGGER_LIMIT = 64;

export {
  AuthorizationStatus,
  EventType,
} from "@notifee/react-native/dist/types/Notification";
export { TriggerType } from "@notifee/react-native/dist/types/Trigger";

const AUTHORIZED = 1;

export const phone = {
  reset(authorizationStatus = AUTHORIZED) {
    Object.assign(phone, { authorizationStatus, triggers: [], shown: [] });
  },

  /** Shows the triggers that are due, as the system does with the app closed. */
  fireDue() {
    const due = phone.triggers.filter(
      ({ trigger }) => trigger.timestamp <= Date.now(),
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
  displayNotification: async (notification) => show(notification),
  async createTriggerNotification(notification, trigger) {
    if (!(trigger.timestamp > Date.now()))
      throw new Error("'trigger.timestamp' date must be in the future.");
    phone.triggers = phone.triggers
      .filter((held) => held.notification.id !== notification.id)
      .concat({ notification, trigger })
      .slice(0, IOS_TRIGGER_LIMIT);
  },
  getTriggerNotifications: async () => phone.triggers,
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
