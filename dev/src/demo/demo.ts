import type { CalendarDate, Instant } from '@vanclerk/core';
import type { Team } from './team';

/** What each part of the demo business is seeded with. All of it goes in through the API. */
export interface Demo {
  team: Team;
  today: CalendarDate;
  /** That time of day (`HH:mm`) in the business's zone, so many days from today. */
  at(days: number, time: string): Instant;
  /** The writes that follow are dated then, or now if that is earlier. */
  setClock(instant: Instant): void;
}
