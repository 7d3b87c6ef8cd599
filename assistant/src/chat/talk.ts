import { createFormat, dateIn, translator, type Format, type Region } from '@vanclerk/core';
import { remember } from './remember';
import { scan } from './scan';
import type { ChatMemory, ChatTurn } from './turn';
import type { Known } from './world/records';

const formats = new Map<string, Format>();

function formatFor({ language, country, currency, timeZone }: Region): Format {
  const key = [language, country, currency, timeZone].join();
  return remember(formats, key, () => createFormat({ language, country, currency, timeZone }));
}

interface Progress {
  answers: Record<string, string>;
  /** The records that this message has turned out to be about. */
  subject: NonNullable<ChatMemory['subject']>;
  /** A client whom this very message adds. */
  newClient?: { client: Known['clients']; sites: Known['sites'][] };
}

/** All that the stages share while they work on one message. */
export function startTalk(turn: ChatTurn) {
  const { member, business, world, now } = turn;
  const format = formatFor({ ...business, language: member.language });
  const today = dateIn(now, business.timeZone);
  const progress: Progress = { answers: {}, subject: {} };
  return {
    ...turn,
    ...progress,
    format,
    today,
    t: translator(member.language),
    scan: (text: string) => scan(text, { world, format, today }),
  };
}

export type Talk = ReturnType<typeof startTalk>;
