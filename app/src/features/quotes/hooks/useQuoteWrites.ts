import {
  blankQuote,
  completeLines,
  jobAwaitingQuote,
  reviseQuote,
  settledRequestStatus,
  type NewQuote,
  type Quote,
  type QuoteStatus,
} from '@vanclerk/core';
import { v4 as newId } from 'uuid';
import {
  changing,
  useBusiness,
  useCollection,
  useToday,
  useWrites,
  type Effect,
} from '../../../services/workspace';
import { usePlace } from '../../clients';

const now = () => new Date().toISOString();

/** The changes to a quote, each checked and previewed as the server will make it. */
export function useQuoteWrites() {
  const writes = useWrites();
  const place = usePlace();
  const requests = useCollection('requests');
  const quotes = useCollection('quotes');
  const jobs = useCollection('jobs');
  const blank = blankQuote(useBusiness(), useToday());

  function requestEffects(requestId: string | null | undefined, hasQuote: boolean): Effect[] {
    const request = requests.get(requestId);
    if (!request) {
      return [];
    }
    const hasJob = request.status === 'converted';
    const status = settledRequestStatus(request.status, { hasQuote, hasJob });
    return [{ collection: 'requests', id: request.id, kind: 'update', values: { status } }];
  }

  function acceptanceEffects({ id, requestId }: Quote): Effect[] {
    const job = requestId && jobAwaitingQuote(jobs.where('requestId', requestId));
    return job ? [changing('jobs', job.id, { quoteId: id })] : [];
  }

  const previewOf = ({ lines = [], siteId = null, ...input }: NewQuote) =>
    place.preview({ ...input, siteId, lines: completeLines(lines, newId) });

  return {
    create(input: NewQuote) {
      const { body, values, also } = previewOf(input);
      return writes.create('quotes', body, {
        preview: { ...blank, ...reviseQuote(blank, values, now()), number: null },
        also: [...also, ...requestEffects(input.requestId, true)],
      });
    },

    /** `shown` is the quote as its editor opened. A colleague's change since then is a conflict. */
    update(shown: Quote, input: NewQuote) {
      const { body, values, also } = previewOf(input);
      const preview = reviseQuote(shown, values, now());
      return writes.update('quotes', shown, body, { preview, also, ifUnchanged: true });
    },

    setStatus: async (quote: Quote, status: QuoteStatus) =>
      writes.update(
        'quotes',
        quote,
        { status },
        {
          preview: reviseQuote(quote, { status }, now()),
          also: status === 'accepted' ? acceptanceEffects(quote) : [],
        },
      ),

    remove(quote: Quote) {
      const hasAnother = quotes.where('requestId', quote.requestId).length > 1;
      return writes.remove('quotes', quote, { also: requestEffects(quote.requestId, hasAnother) });
    },
  };
}
