import { joinFacts, shortAddress, summaryOf, type Quote } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';

/** How a quote is named wherever it shows. The functions keep their identity between draws. */
export function useQuoteWords() {
  const { t } = useTranslation();
  const clients = useCollection('clients');
  const sites = useCollection('sites');
  const requests = useCollection('requests');

  return useMemo(() => {
    const clientOf = ({ clientId }: Pick<Quote, 'clientId'>) => clients.get(clientId)?.name ?? '';
    const addressOf = ({ siteId }: Pick<Quote, 'siteId'>) => sites.get(siteId)?.address ?? '';
    return {
      clientOf,
      addressOf,
      numberOf: ({ number }: Quote) => number ?? t('common.numberPending'),
      /** Quote Q-0036 */
      titleOf: ({ number }: Quote) =>
        number ? t('quotes.numbered', { number }) : t('quotes.unnumbered'),
      /** Grace Lee · 218 Alder Street */
      placeOf: (place: Pick<Quote, 'clientId' | 'siteId'>) =>
        joinFacts([clientOf(place), shortAddress(addressOf(place))]),
      /** What it is for, going by its request or its first line. */
      subjectOf: ({ requestId, lines }: Quote) =>
        summaryOf(requests.get(requestId) ?? lines[0] ?? { description: '' }),
    };
  }, [t, clients, sites, requests]);
}
