import { UnreadableDocument } from '@vanclerk/assistant/documents';
import { EMPTY_DRAFT_FIELDS } from '@vanclerk/core';

export const STUBBED_FIELDS = {
  vendor: 'Harlow Hardware',
  date: '2026-10-15',
  amountMinor: 10530,
  taxMinor: 780,
};

/** A reader that answers as it was last told to, whatever the document. */
export function createStubReader() {
  const readingOf = (fields, rest) => ({
    fields: { ...EMPTY_DRAFT_FIELDS, ...fields },
    evidence: {},
    addsUp: false,
    suggestedDocType: null,
    pageTurns: [0],
    text: '',
    ...rest,
  });
  let answer: () => Promise<any> = async () => readingOf(STUBBED_FIELDS, {});

  return {
    read: () => answer(),
    close: async () => {},
    reads(fields: object = STUBBED_FIELDS, rest: object = {}) {
      answer = async () => readingOf(fields, rest);
    },
    fails(error: Error = new UnreadableDocument('reader_error')) {
      answer = () => Promise.reject(error);
    },
    /** Readings hang until the returned function is called. */
    holds() {
      const then = answer;
      let release;
      const released = new Promise(resolve => (release = resolve));
      answer = () => released.then(then);
      return release as () => void;
    },
  };
}
