export * from "./access";
export * from "./billing";
export * from "./county";
export * from "./outbox";
export * from "./payments";
export * from "./sandbox";
