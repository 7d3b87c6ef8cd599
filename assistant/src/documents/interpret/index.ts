import { EMPTY_DRAFT_FIELDS, isCalendarDate, type Reading } from '@vanclerk/core';
import type { ReadingContext } from '../reader';
import type { Transcript } from '../transcript';
import { rowsOf } from './layout/rows';
import { placeOf, spanOf, type Row } from './layout/span';
import { hasKind, lexicon } from './words/lexicon';

const findLabels = lexicon([{ total: 'total, summe, gesamt, a payer', part: 'sub total' }], 5);
const AMOUNT = /(\d{1,7})[.,](\d\d)\D*$/;
const DATE = /\b(\d\d?)[./-](\d\d?)[./-](?:20)?(\d\d)\b/;

const evidenceAt = (row: Row | undefined) => ({
  ...placeOf(row ? [spanOf(row)] : []),
  doubt: null,
  alternatives: [],
});

/** Makes a draft's fields, with their evidence, from a document's words. */
export function interpret(transcript: Transcript, context: ReadingContext): Reading {
  const rows = rowsOf(transcript);
  const totalRow = rows.find(
    row => hasKind(findLabels(row.text), 'total') && AMOUNT.test(row.text),
  );
  const dateRow = rows.find(row => DATE.test(row.text));
  const [, whole, cents] = AMOUNT.exec(totalRow?.text ?? '') ?? [];
  const [, first = '', second = '', year] = DATE.exec(dateRow?.text ?? '') ?? [];
  const [month, day] = context.business.country === 'US' ? [first, second] : [second, first];
  const date = `20${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return {
    fields: {
      ...EMPTY_DRAFT_FIELDS,
      vendor: rows[0]?.text.slice(0, 200) ?? null,
      date: isCalendarDate(date) ? date : null,
      amountMinor: whole ? Number(whole + cents) : null,
    },
    evidence: {
      vendor: evidenceAt(rows[0]),
      date: evidenceAt(dateRow),
      amountMinor: evidenceAt(totalRow),
    },
    addsUp: false,
    suggestedDocType: null,
    pageTurns: transcript.pages.map(page => page.turns),
    text: rows.map(row => row.text).join('\n'),
  };
}
