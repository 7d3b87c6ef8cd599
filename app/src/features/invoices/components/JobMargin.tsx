import { joinFacts, marginOf, standingInvoices, type JobBooks } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { KeyValue, Section, Text, TotalBar } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';

export function JobMargin({ books }: { books: JobBooks }) {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const { unbilledBySource, partsMinor, expensesMinor, marginMinor, marginRate, ...sums } =
    marginOf(books);
  const isInvoiced = standingInvoices(books).length > 0;
  const sources = unbilledBySource.map(({ kind, amountMinor }) =>
    t(`invoices.margin.sources.${kind === 'extra' && !books.quote ? 'used' : kind}`, {
      amount: money(amountMinor),
    }),
  );
  const rate = marginRate !== null && percent(marginRate);

  return (
    <Section
      icon="stats-chart"
      title={t('invoices.margin.title')}
      trailing={t('invoices.margin.beforeTax')}
      gap="md"
    >
      {isInvoiced && (
        <KeyValue
          variant="strong"
          label={t('invoices.margin.invoiced')}
          value={money(sums.invoicedMinor)}
        />
      )}
      {(!isInvoiced || sources.length > 0) && (
        <KeyValue
          variant="strong"
          label={t('invoices.margin.toInvoice')}
          note={sources.join(' + ')}
          value={money(sums.unbilledMinor)}
        />
      )}
      <KeyValue
        variant="strong"
        label={t('invoices.margin.costs')}
        note={t('invoices.margin.costParts', {
          parts: money(partsMinor),
          expenses: money(expensesMinor),
        })}
        value={money(0 - partsMinor - expensesMinor)}
      />
      <TotalBar
        tone={marginMinor < 0 ? 'red' : 'green'}
        label={t('invoices.margin.margin')}
        detail={joinFacts([rate, t('invoices.margin.beforeWages')])}
        value={money(marginMinor)}
      />
      {sums.partsWithoutCost > 0 && (
        <Text variant="small" tone="warning">
          {t('invoices.margin.withoutCost', { count: sums.partsWithoutCost })}
        </Text>
      )}
    </Section>
  );
}
