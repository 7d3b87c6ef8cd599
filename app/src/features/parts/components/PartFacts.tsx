import { joinFacts, needsPrice, type Part } from '@vanclerk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, KeyValue, Notice, Row, Section, Stack, Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useTeam } from '../../team';
import { MarginBar } from './MarginBar';

interface PartFactsProps {
  part: Part;
  /** For those who may set a price. */
  onPrice?(): void;
  /** Between the price and the codes. */
  children: ReactNode;
}

export function PartFacts({ part, onPrice, children }: PartFactsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useTeam();
  const { unitPriceMinor: price, unitCostMinor: cost } = part;
  const costText = typeof cost === 'number' && t('parts.costOf', { amount: format.money(cost) });

  return (
    <>
      <Stack gap="md" padding="lg">
        <Row gap="lg">
          <IconTile icon="cube-outline" tone="brand" size={56} />
          <Stack gap="none" grow>
            <Text variant={price === null ? 'title' : 'figure'}>
              {price === null ? t('parts.noPrice') : format.money(price)}
            </Text>
            <Text variant="small" tone="muted">
              {joinFacts([price !== null && t('parts.beforeTax'), costText])}
            </Text>
          </Stack>
        </Row>
        <MarginBar part={part} />
        {needsPrice(part) && (
          <Notice
            tone={onPrice ? 'amber' : 'sky'}
            message={t(onPrice ? 'parts.needsPrice' : 'parts.officePrices')}
            action={onPrice && { label: t('parts.setPrice'), onPress: onPrice }}
          />
        )}
      </Stack>
      {children}
      <Section icon="barcode-outline" title={t('parts.sections.codes')}>
        <KeyValue label={t('parts.fields.sku')} value={part.sku ?? t('common.none')} />
        <KeyValue label={t('parts.fields.barcode')} value={part.barcode ?? t('common.none')} />
        <Text variant="small" tone="muted">
          {t('parts.addedBy', { name: nameOf(part.createdBy), date: format.dayOf(part.createdAt) })}
        </Text>
      </Section>
    </>
  );
}
