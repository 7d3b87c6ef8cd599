import { costOfShare, markupOf, priceOfShare, type ExpenseShare } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useCan, useCollection } from '../../../../services/workspace';
import { Checkbox, PercentField, Row, Stack, SwitchRow } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import type { ExpenseFormState } from '../../expenseValues';

interface ShareBillingProps {
  form: ExpenseFormState;
  name: 'billing' | `splits.${number}.billing`;
  jobId: string | null;
  share: ExpenseShare | undefined;
  hasMarkup: boolean;
}

/** Whether one job's share is a plain cost, billed to the client, or already among its parts. */
export function ShareBilling({ form, name, jobId, share, hasMarkup }: ShareBillingProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const business = useBusiness();
  const seesMarkup = useCan('margins.manage');
  const used = useCollection('jobLines').where('jobId', jobId ?? undefined);
  const { value: billing, onChange, ...field } = form.field(name);
  const isBilled = jobId !== null && form.billedJobIds.includes(jobId);
  const isBillable = billing === 'billable';
  const offersParts = billing === 'in_parts' || used.some(line => line.kind !== 'labour');
  const markup = markupOf(form.values, business);

  function hint() {
    if (isBilled || !isBillable || !seesMarkup || !share?.amountMinor || Number.isNaN(markup)) {
      return t(`expenses.billing.hints.${isBilled ? 'billed' : billing}`);
    }
    const cost = format.money(costOfShare(share, business));
    return `${cost} + ${format.percent(markup)} = ${format.money(priceOfShare(share, { markup }, business))}`;
  }

  return (
    <Stack gap="none">
      <Row>
        <Stack grow>
          <SwitchRow
            {...field}
            label={t('expenses.billing.billable')}
            hint={hint()}
            value={isBillable}
            disabled={isBilled}
            onChange={isOn => onChange(isOn ? 'billable' : 'cost')}
          />
        </Stack>
        {hasMarkup && seesMarkup && (
          <View style={styles.markup}>
            <PercentField
              {...form.field('markup')}
              label={t('expenses.fields.markup')}
              value={markup}
              onChange={typed => form.set('markup', typed ?? 0)}
              disabled={form.isLocked('markup')}
            />
          </View>
        )}
      </Row>
      {offersParts && !isBillable && (
        <Checkbox
          label={t('expenses.billing.in_parts')}
          value={billing === 'in_parts'}
          onChange={isOn => onChange(isOn ? 'in_parts' : 'cost')}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  markup: { width: 96 },
});
