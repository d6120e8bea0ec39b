import { toMillis } from "#rules";

/** Orders rides as the server lists them: the soonest first. */
export default function byKickoff(a, b) {
  return (
    toMillis(a.kickoffAt) - toMillis(b.kickoffAt) || (a.id < b.id ? -1 : 1)
  );
}
