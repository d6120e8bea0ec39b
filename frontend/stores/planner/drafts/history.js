import { nameUnnamed } from "../points";

// A plan's undo history. Each function takes a draft and returns the next.

const UNDO_STEPS = 100;

export const NO_HISTORY = { past: [], future: [], run: null };

/**
 * One undoable step. Steps in a row that name the same `run`, such as the
 * letters of a name, undo as one.
 */
export function withPlan(draft, plan, run = null) {
  if (JSON.stringify(plan) === JSON.stringify(draft.plan)) return draft;
  const past =
    run !== null && run === draft.run
      ? draft.past
      : [...draft.past, draft.plan].slice(-UNDO_STEPS);
  return { ...draft, plan, past, future: [], run };
}

/** Changes the present plan with no step, for what follows from an edit and is none itself. */
export const amended = (changes) => (draft) => ({
  ...draft,
  plan: { ...draft.plan, ...changes },
});

export function undo(draft) {
  const { plan, past, future } = draft;
  if (past.length === 0) return draft;
  return {
    ...draft,
    plan: past[past.length - 1],
    past: past.slice(0, -1),
    future: [plan, ...future],
    run: null,
  };
}

export function redo(draft) {
  const { plan, past, future } = draft;
  if (future.length === 0) return draft;
  return {
    ...draft,
    plan: future[0],
    past: [...past, plan],
    future: future.slice(1),
    run: null,
  };
}

/** Names a pin in every step of the history, without adding a step. */
export function withPinName(draft, place) {
  const named = (plan) => {
    const points = nameUnnamed(plan.points, place);
    return points === plan.points ? plan : { ...plan, points };
  };
  const { plan, past, future } = draft;
  if ([plan, ...past, ...future].every((step) => named(step) === step)) {
    return draft;
  }
  return {
    ...draft,
    plan: named(plan),
    past: past.map(named),
    future: future.map(named),
  };
}
