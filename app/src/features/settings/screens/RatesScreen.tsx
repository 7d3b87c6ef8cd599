import type { TaxRate } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../../services/workspace';
import {
  AmountField,
  Badge,
  EmptyState,
  ListRow,
  PercentField,
  Section,
  SwitchRow,
} from '../../../shared/components';
import { FormFooter } from '../../../shared/forms';
import { useFormat } from '../../../shared/hooks/useFormat';
import { RecordScreen } from '../../../shared/navigation';
import { TaxRateSheet } from '../components/TaxRateSheet';
import { useBusinessForm } from '../hooks/useBusinessForm';

export function RatesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { taxRates = [] } = useBusiness();
  const form = useBusinessForm('labourRateMinor', 'defaultMarkup', 'reclaimsTax');
  const [editing, setEditing] = useState<{ taxRate?: TaxRate } | null>(null);

  return (
    <RecordScreen
      width="narrow"
      title={t('settings.rates.title')}
      footer={<FormFooter form={form} />}
    >
      <Section
        icon="calculator-outline"
        title={t('settings.taxRates.title')}
        gap="sm"
        action={{ label: t('settings.taxRates.add'), icon: 'add', onPress: () => setEditing({}) }}
      >
        {taxRates.length === 0 && (
          <EmptyState
            compact
            icon="calculator-outline"
            title={t('settings.taxRates.none')}
            message={t('settings.taxRates.noneHint')}
          />
        )}
        {taxRates.map(taxRate => (
          <ListRow
            key={taxRate.id}
            title={`${taxRate.name} ${format.percent(taxRate.rate)}`}
            subtitle={taxRate.wording ?? undefined}
            trailing={
              taxRate.isDefault && <Badge tone="green" label={t('settings.taxRates.default')} />
            }
            onPress={() => setEditing({ taxRate })}
          />
        ))}
      </Section>
      <Section gap="md" icon="time-outline" title={t('settings.rates.labour')}>
        <AmountField
          {...form.field('labourRateMinor')}
          label={t('settings.rates.labourRate')}
          hint={t('settings.rates.labourRateHint')}
        />
      </Section>
      <Section gap="md" icon="receipt-outline" title={t('navigation.sections.Expenses')}>
        <PercentField
          {...form.field('defaultMarkup')}
          label={t('settings.rates.markup')}
          hint={t('settings.rates.markupHint')}
        />
        <SwitchRow
          {...form.field('reclaimsTax')}
          label={t('settings.rates.reclaimsTax')}
          hint={t('settings.rates.reclaimsTaxHint')}
        />
      </Section>
      {editing && <TaxRateSheet {...editing} onClose={() => setEditing(null)} />}
    </RecordScreen>
  );
}
