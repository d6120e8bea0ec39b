// A plan's points run start, stops and shaping points, destination. Either end
// is null until it is chosen. Every edit here returns a new list.

export * from "./adopting";
export * from "./details";
export * from "./ends";
export * from "./moves";
export * from "./reading";
export * from "./shaping";
export * from "./stops";
