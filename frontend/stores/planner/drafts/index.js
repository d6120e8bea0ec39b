export * from "./content";
export * from "./form";
export * from "./history";
export * from "./opening";
export * from "./shape";
export * from "./store";
