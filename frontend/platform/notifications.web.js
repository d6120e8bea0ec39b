/** A tab's timers die with it, so the server mails this device's reminders as well. */
export const DEVICE = { platform: "web", firesWhenClosed: false };

const LONGEST_TIMER_MS = 2 ** 31 - 1;
const PERMISSIONS = { granted: "granted", default: "unasked" };

const triggers = new Map();
let listener;

/** Phone and tablet browsers notify only from a service worker, and none does over plain http. */
const canNotify = () =>
  Boolean(window.Notification) &&
  window.isSecureContext &&
  !window.matchMedia("(hover: none) and (pointer: coarse)").matches;

export const getPermission = async () =>
  canNotify()
    ? (PERMISSIONS[Notification.permission] ?? "denied")
    : "unavailable";

export async function requestPermission() {
  await Notification.requestPermission();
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
    // A phone with a mouse attached passes for a computer.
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

/** A timer counts real time, whatever the zone. */
export async function retimeTriggers() {}

export function listen(handlers) {
  listener = handlers;
}
