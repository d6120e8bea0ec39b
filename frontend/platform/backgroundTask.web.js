/** A closed tab runs nothing. */
export function runInBackground() {}
