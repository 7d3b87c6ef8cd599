import { joinFacts, QUOTE_STATUSES, sumOf, type Quote } from '@vanclerk/core';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { defineIndex, useCollection } from '../../../services/workspace';
import { Text, type Column } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { ListScreen } from '../../../shared/lists';
import type { ScreenProps } from '../../../shared/navigation';
import { ClientCell } from '../../clients';
import { QuoteBadge } from '../components/QuoteBadge';
import { QuoteRow } from '../components/QuoteRow';
import { useQuoteWords } from '../hooks/useQuoteWords';

const newestFirst = defineIndex('quotes', {
  sortKeyOf: ({ createdAt }) => createdAt,
  order: 'descending',
});

export function QuotesScreen({ navigation }: ScreenProps<'Quotes'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const quotes = useCollection('quotes');
  const { clientOf, addressOf, numberOf, subjectOf } = useQuoteWords();
  const items = quotes.listed(newestFirst);
  const awaitedMinor = sumOf(quotes.where('status', 'sent'), quote => quote.totalMinor);

  const wordsOf = useCallback(
    (quote: Quote) => [
      quote.number,
      clientOf(quote),
      addressOf(quote),
      subjectOf(quote),
      ...quote.lines.map(line => line.description),
    ],
    [clientOf, addressOf, subjectOf],
  );
  const filters = useMemo(
    () =>
      QUOTE_STATUSES.map(value => ({
        value,
        label: t(`quotes.status.${value}`),
        test: ({ status }: Quote) => status === value,
      })),
    [t],
  );
  const columns: Column<Quote>[] = [
    { title: t('quotes.quote'), render: numberOf, width: 130, strong: true },
    { title: t('clients.client'), render: quote => <ClientCell name={clientOf(quote)} />, flex: 3 },
    { title: t('quotes.fields.subject'), render: subjectOf, flex: 3 },
    {
      title: t('quotes.fields.validUntil'),
      render: quote => format.date(quote.validUntil),
      width: 120,
    },
    {
      title: t('requests.fields.status'),
      render: quote => <QuoteBadge quote={quote} />,
      width: 120,
    },
    {
      title: t('lines.total'),
      render: quote => format.money(quote.totalMinor),
      width: 110,
      align: 'right',
      strong: true,
    },
  ];

  return (
    <ListScreen
      {...{ items, wordsOf, filters, columns }}
      title={t('navigation.sections.Quotes')}
      subtitle={
        awaitedMinor > 0 ? t('quotes.awaited', { amount: format.money(awaitedMinor) }) : undefined
      }
      searchPlaceholder={t('quotes.search')}
      renderRow={quote => (
        <QuoteRow
          quote={quote}
          leading={null}
          title={clientOf(quote)}
          subtitle={
            <Text variant="small" tone="muted" numberOfLines={1}>
              {joinFacts([numberOf(quote), subjectOf(quote)])}
            </Text>
          }
          trailing={
            <>
              <Text variant="amount">{format.money(quote.totalMinor)}</Text>
              <QuoteBadge quote={quote} />
            </>
          }
        />
      )}
      onOpen={({ id }) => navigation.navigate('Quote', { id })}
      add={{ label: t('quotes.new'), onPress: () => navigation.navigate('QuoteForm') }}
      empty={{
        icon: 'pricetag-outline',
        title: t('quotes.empty.title'),
        message: t('quotes.empty.message'),
      }}
    />
  );
}
