/** A tab's timers die with it, so the server mails this device's reminders as well. */
export const DEVICE = { platform: "web", firesWhenClosed: false };

const LONGEST_TIMER_MS = 2 ** 31 - 1;
const PERMISSIONS = { granted: "granted", default: "unasked" };

const triggers = new Map();
let listener;

export const getPermission = async () =>
  PERMISSIONS[window.Notification?.permission] ?? "denied";

export async function requestPermission() {
  await window.Notification?.requestPermission();
  return getPermission();
}

/** A page cannot open the browser's settings. */
export const openSettings = async () => false;

/** Leaves a tab that is in view to show the notice itself. */
export async function display(notice) {
  if (!document.hidden || (await getPermission()) !== "granted") return false;
  try {
    const shown = new Notification(notice.title, {
      body: notice.body,
      tag: notice.id,
    });
    shown.onclick = () => {
      window.focus();
      listener.onOpen(notice);
    };
    return true;
  } catch {
    // Phone browsers allow notifications only from a service worker.
    return false;
  }
}

export async function addTrigger(reminder) {
  const wait = reminder.sendAt - Date.now();
  if (wait > LONGEST_TIMER_MS) return;
  const timer = setTimeout(() => {
    triggers.delete(reminder.id);
    listener.onDue(reminder);
  }, wait);
  triggers.set(reminder.id, { reminder, timer });
}

export async function removeTriggers(ids) {
  for (const id of ids) {
    clearTimeout(triggers.get(id)?.timer);
    triggers.delete(id);
  }
}

export const listTriggers = async () =>
  [...triggers.values()].map(({ reminder }) => reminder);

export function listen(handlers) {
  listener = handlers;
}
