import { totalsOf, type PricedLine } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { KeyValue, Stack, TotalBar } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';

export function LineTotals({ lines, taxRate }: { lines: readonly PricedLine[]; taxRate: number }) {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const { subtotalMinor, taxMinor, totalMinor } = totalsOf(lines, taxRate);
  return (
    <Stack role="group" aria-label={t('lines.totals')}>
      <KeyValue label={t('lines.subtotal')} value={money(subtotalMinor)} />
      <KeyValue label={t('lines.tax', { rate: percent(taxRate) })} value={money(taxMinor)} />
      <TotalBar label={t('lines.total')} value={money(totalMinor)} />
    </Stack>
  );
}
