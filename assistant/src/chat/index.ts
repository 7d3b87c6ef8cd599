export { examplesFor } from './examples';
export { respond } from './respond';
export type { ChatMemory, ChatReply, ChatTurn, LookUp, SpendingQuery } from './turn';
export {
  trimmerFor,
  WORLD_COLLECTIONS,
  WORLD_FIELDS,
  type Known,
  type WorldCollection,
} from './world/records';
export { createShelf, type Shelf, type World } from './world/world';
