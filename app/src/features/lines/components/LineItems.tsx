import type { Line } from '@vanclerk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Section, Text, type Action } from '../../../shared/components';
import { useFirstFew } from '../../../shared/lists';
import { LineSummary } from './LineSummary';
import { LineTotals } from './LineTotals';

const SHOWN_AT_FIRST = 40;

interface LineItemsProps<Shown extends Line> {
  lines: readonly Shown[];
  taxRate: number;
  /** Where a line came from, in a few words. */
  sourceOf?(line: Shown): string | undefined;
  /** At the end of the section's band. */
  trailing?: ReactNode;
  action?: Action;
}

/** The section that shows a quote's or an invoice's lines and totals. */
export function LineItems<Shown extends Line>({
  lines,
  taxRate,
  sourceOf,
  ...band
}: LineItemsProps<Shown>) {
  const { t } = useTranslation();
  const { shown, more } = useFirstFew(lines, SHOWN_AT_FIRST);
  return (
    <Section icon="list-outline" title={t('lines.title')} gap="md" {...band}>
      {shown.map(line => (
        <LineSummary key={line.id} line={line} source={sourceOf?.(line)} />
      ))}
      {lines.length === 0 && <Text tone="muted">{t('lines.noneYet')}</Text>}
      {more}
      <Divider />
      <LineTotals lines={lines} taxRate={taxRate} />
    </Section>
  );
}
