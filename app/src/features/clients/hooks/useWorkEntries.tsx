import { useNavigation } from '@react-navigation/native';
import { joinFacts, summaryOf, type Instant } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import type { ListRowProps } from '../../../shared/components';
import { useDayWords } from '../../../shared/hooks/useDayWords';
import { useFormat } from '../../../shared/hooks/useFormat';
import { InvoiceBadge } from '../../invoices';
import { JobStatusBadge } from '../../jobs';
import { QuoteBadge } from '../../quotes';
import { RequestBadge } from '../../requests';
import { useWorkOf } from './useWorkOf';

export const WORK_KINDS = ['requests', 'quotes', 'jobs', 'invoices'] as const;

export type WorkKind = (typeof WORK_KINDS)[number];

const SCREENS = { requests: 'Request', quotes: 'Quote', jobs: 'Job', invoices: 'Invoice' } as const;

interface Work {
  id: string;
  createdAt: Instant;
  number?: string | null;
  start?: Instant | null;
}

/** A client's work of all kinds as rows that look alike. Only those that are drawn get worded. */
export function useWorkEntries(clientId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money } = useFormat();
  const { shortDayOf } = useDayWords();
  const { requests, quotes, jobs, invoices } = useWorkOf(clientId);

  const entries = <Item extends Work>(
    kind: WorkKind,
    items: readonly Item[],
    detailOf: (item: Item) => string,
    badgeOf: (item: Item) => ListRowProps['trailing'],
  ) =>
    items.map(item => ({
      kind,
      id: item.id,
      createdAt: item.createdAt,
      describe: () => ({
        title: `${t(`sync.records.${kind}`)} ${item.number ?? ''}`.trim(),
        subtitle: joinFacts([shortDayOf(item.start ?? item.createdAt), detailOf(item)]),
        titleTrailing: badgeOf(item),
        onPress: () => navigation.navigate(SCREENS[kind], { id: item.id }),
      }),
    }));

  return [
    ...entries('requests', requests, summaryOf, ({ status }) => <RequestBadge status={status} />),
    ...entries(
      'quotes',
      quotes,
      quote => money(quote.totalMinor),
      quote => <QuoteBadge quote={quote} />,
    ),
    ...entries(
      'jobs',
      jobs,
      job => job.title,
      ({ status }) => <JobStatusBadge status={status} />,
    ),
    ...entries(
      'invoices',
      invoices,
      invoice => money(invoice.totalMinor),
      invoice => <InvoiceBadge invoice={invoice} />,
    ),
  ];
}
