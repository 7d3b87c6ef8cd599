import { useNavigation } from '@react-navigation/native';
import { chosenRequestStatus, quoteToConvert, sortBy, type ServiceRequest } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection, useWrites } from '../../../services/workspace';
import { useToast } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';

/** What has come of a request, and what the office can do with it. */
export function useRequestActions(request: ServiceRequest) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const writes = useWrites();
  const requestId = request.id;
  const quotes = sortBy(
    useCollection('quotes').where('requestId', requestId),
    quote => quote.createdAt,
    'descending',
  );
  const jobs = useCollection('jobs').where('requestId', requestId);
  const quoteId = quoteToConvert(quotes)?.id;

  function setStatus(wanted: 'new' | 'closed') {
    const outcome = { hasQuote: quotes.length > 0, hasJob: jobs.length > 0 };
    return writes.update(
      'requests',
      request,
      { status: wanted },
      { preview: { status: chosenRequestStatus(wanted, outcome) } },
    );
  }

  return {
    quotes,
    jobs,
    close: useAction(async () => setStatus('closed')),
    reopen: useAction(async () => setStatus('new')),
    remove: useDestructiveAction(
      {
        title: t('requests.delete.title'),
        message: t('requests.delete.message'),
        confirmLabel: t('requests.delete.action'),
      },
      async () => {
        await writes.remove('requests', request);
        toast(t('requests.delete.done'));
        navigation.goBack();
      },
    ),
    edit: () => navigation.navigate('RequestForm', { id: requestId }),
    createQuote: () => navigation.navigate('QuoteForm', { requestId }),
    // From its quote, so that the job is billed at the price that the client was given.
    createJob: () => navigation.navigate('JobForm', quoteId ? { quoteId } : { requestId }),
  };
}

export type RequestActions = ReturnType<typeof useRequestActions>;
