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
    "ferry",
  ];
  return warnings.filter(({ kind }) => kinds.includes(kind));
}
