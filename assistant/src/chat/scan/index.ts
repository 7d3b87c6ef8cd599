import type { CalendarDate, Format } from '@vanclerk/core';
import type { World } from '../world/world';
import { addDates } from './dates';
import { addNames } from './names';
import { addNumbers } from './numbers';
import { addSenses } from './senses';
import { Span } from './span';
import { split } from './split';
import { addTimes } from './times';

interface Setting {
  world: World;
  format: Format;
  today: CalendarDate;
}

/** Finds a message's typed pieces: words with their senses, amounts, dates, times and names. */
export function scan(message: string, { world, format, today }: Setting): Span {
  const isMonthFirst = format.date('2000-12-31', 'numeric').startsWith('12');
  const words = addSenses(split(message), format.language, world);
  const numbers = addNumbers(words, format);
  const times = addTimes(addDates(numbers, { today, isMonthFirst }));
  return new Span(message, addNames(times, world));
}
