import {
  blankQuote,
  checkOfferable,
  newQuoteSchema,
  validate,
  type Line,
  type Quote,
} from '@vanclerk/core';
import { useRef } from 'react';
import { v4 as newId } from 'uuid';
import { useBusiness, useToday } from '../../../services/workspace';
import { useAsOpened, useForm } from '../../../shared/forms';
import { usePlace } from '../../clients';
import { useQuoteWrites } from './useQuoteWrites';

/** What a new quote starts from: a client, a request, or a quote to copy. */
export type QuoteSource = Partial<
  Pick<Quote, 'clientId' | 'siteId' | 'requestId' | 'lines' | 'taxRate'>
>;

const copyOf = (line: Line): Line => ({ ...line, id: newId() });

export function useQuoteForm(
  quote: Quote | undefined,
  source: QuoteSource,
  onSaved: (id: string, isSending: boolean) => void,
) {
  const quoteWrites = useQuoteWrites();
  const place = usePlace().initial(source);
  const blank = blankQuote(useBusiness(), useToday());
  const shown = useAsOpened(quote);
  const isSending = useRef(false);

  const form = useForm({
    initial: {
      ...place,
      clientId: shown?.clientId ?? place.clientId,
      // A quote can do without a site, so a client who has none isn't asked for one.
      site: null as typeof place.site,
      siteId: shown ? shown.siteId : place.site ? null : place.siteId,
      lines: shown?.lines ?? source.lines?.map(copyOf) ?? [],
      taxRate: shown?.taxRate ?? source.taxRate ?? blank.taxRate,
      validUntil: shown?.validUntil ?? blank.validUntil,
    },
    check(values) {
      const input = validate(newQuoteSchema, values);
      if (isSending.current) {
        checkOfferable(values.lines);
      }
      return input;
    },
    async save(input) {
      if (shown) {
        return quoteWrites.update(shown, input);
      }
      // A copy for another client doesn't answer the original's request.
      const requestId = input.clientId === source.clientId ? (source.requestId ?? null) : null;
      return quoteWrites.create({ ...input, requestId });
    },
    onSaved: id => onSaved(id, isSending.current),
  });

  const submitting = (toSend: boolean) => () => {
    isSending.current = toSend;
    return form.submit();
  };
  return { ...form, submit: submitting(false), submitToSend: submitting(true) };
}
