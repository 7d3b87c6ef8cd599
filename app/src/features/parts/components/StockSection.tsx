import { stockStateOf, type Part } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../../services/workspace';
import { Button, KeyValue, Row, Section } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { StockBadge } from './StockBadge';
import { StockSheet, type StockEntry } from './StockSheet';

export function StockSection({ part }: { part: Part }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mayChange = useCan('parts.write');
  const [entry, setEntry] = useState<StockEntry>();
  const { stockQty, lowStockQty } = part;

  return (
    <Section
      icon="layers-outline"
      title={t('parts.sections.stock')}
      trailing={stockStateOf(part) !== 'in_stock' && <StockBadge part={part} />}
    >
      <KeyValue
        label={t('parts.fields.stock')}
        value={stockQty === null ? t('parts.stock.untracked') : format.quantity(stockQty)}
      />
      {stockQty !== null && lowStockQty !== null && (
        <KeyValue label={t('parts.fields.lowMark')} value={format.quantity(lowStockQty)} />
      )}
      {mayChange && (
        <Row wrap>
          {stockQty !== null && (
            <Button
              size="pill"
              variant="tinted"
              icon="add"
              label={t('parts.stock.delivery')}
              onPress={() => setEntry('delivery')}
            />
          )}
          <Button
            size="pill"
            variant="secondary"
            icon="calculator-outline"
            label={t('parts.stock.count')}
            onPress={() => setEntry('count')}
          />
        </Row>
      )}
      {entry && <StockSheet part={part} entry={entry} onClose={() => setEntry(undefined)} />}
    </Section>
  );
}
