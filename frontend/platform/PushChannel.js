import { AppState } from "react-native";
import { toMillis } from "#rules";
import { putDevice } from "@/api/notices";
import * as device from "./notifications";

/** iOS keeps 64 triggers for an app and silently drops the rest. */
const MAX_TRIGGERS = 60;

let receive = () => {};

const isDue = ({ sendAt }) => toMillis(sendAt) <= Date.now();

const isSame = (a, b) =>
  a.id === b.id && a.title === b.title && a.body === b.body;

/** Notifications with no push service: the app fetches its notices and shows them itself. */
const PushChannel = {
  registerDevice: (token) => putDevice(token, device.DEVICE.platform),

  /** `content` is the `{id, title, body}` that the server worded. */
  schedule: (rideId, kind, sendAt, content) =>
    device.addTrigger({ ...content, rideId, kind, sendAt: toMillis(sendAt) }),

  async cancelPending(rideId) {
    const triggers = await device.listTriggers();
    await device.removeTriggers(
      triggers
        .filter((trigger) => trigger.rideId === rideId)
        .map(({ id }) => id),
    );
  },

  /** `handler` gets notices for the open app to show, and tapped ones with `opened`. */
  onReceive(handler) {
    receive = handler;
    device.listen({
      onOpen: (notice) => handler({ ...notice, opened: true }),
      onDue: showNotice,
    });
  },
};

/** Resolves to whether the system showed it. If not, an app that is in view is offered it. */
export async function showNotice(notice) {
  if (await device.display(notice)) return true;
  if (AppState.currentState === "active") receive(notice);
  return false;
}

/**
 * Makes the device's triggers match the soonest of `reminders`. Resolves to the
 * ids that will show even with the app closed; the server mails the others.
 */
export async function holdReminders(reminders) {
  const wanted = reminders
    .filter((reminder) => !isDue(reminder))
    .sort((a, b) => toMillis(a.sendAt) - toMillis(b.sendAt))
    .slice(0, MAX_TRIGGERS);

  // One that has fallen due is no longer listed, yet may be an instant from showing.
  const stale = (await device.listTriggers()).filter(
    (trigger) =>
      !isDue(trigger) && !wanted.some((reminder) => isSame(reminder, trigger)),
  );
  for (const rideId of new Set(stale.map((trigger) => trigger.rideId))) {
    await PushChannel.cancelPending(rideId);
  }

  const held = new Set((await device.listTriggers()).map(({ id }) => id));
  for (const { rideId, kind, sendAt, ...content } of wanted) {
    if (held.has(content.id)) continue;
    // One that falls due this instant is refused, and so is left to the mail.
    await PushChannel.schedule(rideId, kind, sendAt, content).catch(() => {});
  }

  const willShow =
    device.DEVICE.firesWhenClosed &&
    (await device.getPermission()) === "granted";
  return willShow ? (await device.listTriggers()).map(({ id }) => id) : [];
}

export default PushChannel;
