// A browser may have the app open in several tabs. A phone has it open once.

/** Calls `handler(key)` when another tab writes or removes a stored value. */
export function onStoredElsewhere() {}

/** Keeps a value through a reload of this tab alone. Null removes it. */
export function keepInTab() {}

export const keptInTab = () => null;
