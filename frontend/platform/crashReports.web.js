/** Crashlytics has no browser SDK. */
export function reportError() {}
