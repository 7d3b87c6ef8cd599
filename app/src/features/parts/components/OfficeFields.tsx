import { withMarkup } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../../services/workspace';
import {
  AmountField,
  FieldRow,
  Pill,
  QuantityField,
  Row,
  Section,
  Text,
} from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import type { PartForm } from '../hooks/usePartForm';
import { MarginBar } from './MarginBar';

/** A part's cost, price and stock. */
export function OfficeFields({ form }: { form: PartForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { defaultMarkup = 0 } = useBusiness();
  const { unitCostMinor: cost, unitPriceMinor: price } = form.values;
  const suggested = cost && defaultMarkup && price === null ? withMarkup(cost, defaultMarkup) : 0;

  return (
    <>
      <Section
        icon="pricetag-outline"
        title={t('parts.sections.pricing')}
        trailing={t('parts.beforeTax')}
      >
        <FieldRow>
          <AmountField {...form.field('unitCostMinor')} label={t('parts.fields.cost')} />
          <AmountField {...form.field('unitPriceMinor')} label={t('parts.fields.price')} />
        </FieldRow>
        {suggested > 0 && (
          <Row>
            <Pill
              icon="sparkles"
              label={t('parts.useMarkup', {
                markup: format.percent(defaultMarkup),
                amount: format.money(suggested),
              })}
              onPress={() => form.set('unitPriceMinor', suggested)}
            />
          </Row>
        )}
        <MarginBar part={form.values} />
      </Section>
      <Section icon="layers-outline" title={t('parts.sections.stock')}>
        <FieldRow>
          <QuantityField {...form.field('stockQty')} signed label={t('parts.fields.stock')} />
          <QuantityField {...form.field('lowStockQty')} label={t('parts.fields.lowMark')} />
        </FieldRow>
        <Text variant="small" tone="muted">
          {t('parts.stock.hint')}
        </Text>
      </Section>
    </>
  );
}
