import { EMPTY_DRAFT_FIELDS, type Reading } from '@vanclerk/core';
import type { ReadingContext } from '../reader';
import type { Transcript } from '../transcript';
import { findCandidates } from './candidates';
import { present } from './choice/choice';
import { choosePurchase } from './choice/purchase';
import { rowsOf } from './layout/rows';

/** Makes a draft's fields, with their evidence, from a document's words. */
export function interpret(transcript: Transcript, context: ReadingContext): Reading {
  const findings = findCandidates(rowsOf(transcript), context);
  const choices = choosePurchase(findings);
  const { fields, evidence } = present(choices);
  const { amountMinor: total, netMinor: net, taxMinor: tax } = choices;
  return {
    fields: { ...EMPTY_DRAFT_FIELDS, ...fields },
    evidence,
    addsUp: !!(total?.spans.length && net && tax?.addsUp && net.value + tax.value === total.value),
    suggestedDocType: null,
    pageTurns: transcript.pages.map(page => page.turns),
    text: findings.text,
  };
}
