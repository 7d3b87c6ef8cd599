import type { Span } from '../scan/span';
import type { Talk } from '../talk';
import type { Answer } from './answer';
import { contact, parts } from './details';
import { freeMembers, oneJob, requests, schedule, waitingJobs } from './jobs';
import { invoices, labourRate, quotes, spending } from './money';

/** From the most particular to the most general. */
// prettier-ignore
const TOPICS = [
  requests, quotes, waitingJobs, parts, spending, invoices, labourRate, contact, freeMembers, oneJob,
  schedule,
];

export async function answer(talk: Talk, question: Span): Promise<Answer | undefined> {
  for (const topic of TOPICS) {
    const found = await topic(talk, question);
    if (found) {
      return found;
    }
  }
  return undefined;
}
