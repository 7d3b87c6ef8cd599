export { examplesFor } from './examples';
export { respond } from './respond';
export type { ChatMemory, ChatReply, ChatTurn, LookUp, SpendingQuery } from './turn';
export { WORLD_COLLECTIONS, WORLD_FIELDS, type Known, type WorldCollection } from './world/records';
export { createWorld, type World } from './world/world';
