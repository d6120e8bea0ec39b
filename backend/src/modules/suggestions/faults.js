/**
 * The warnings that a suggested road must not earn, given a plan's options.
 * With no date, a rule that can't be read is only a doubt.
 */
export function faultsAmong(warnings, { style, avoid }, kickoff) {
  const kinds = [
    ...["unpaved", "ford"],
    (kickoff.kickoffAt ?? kickoff.kickoffLocal) && "closed",
    style !== "fastest" && "motorway",
    avoid.includes("tolls") && "toll",
    avoid.includes("singleTrack") && "narrow",
    "ferry",
  ];
  return warnings.filter(({ kind }) => kinds.includes(kind));
}

/** For a `catch`: points that the router can't join are one suggestion fewer, and no failure. */
export function nullWhereNoRoute(error) {
  if (error.status !== 422) throw error;
  return null;
}
