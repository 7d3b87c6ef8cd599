import {
  checkExpense,
  expensePatchSchema,
  multiply,
  sumOfTaxes,
  validate,
  type TaxAtRate,
} from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Button,
  FieldRow,
  IconButton,
  PercentField,
  Row,
  SelectFace,
  Sheet,
  Stack,
} from '../../../../shared/components';
import { FormFooter, useAskToLeave, useForm } from '../../../../shared/forms';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { taxesOf, type ExpenseFieldsProps } from '../../expenseValues';

type RateValues = Record<keyof TaxAtRate, number | null>;

const EMPTY_RATE: RateValues = { rate: null, netMinor: null, taxMinor: null };

export function TaxRatesField({ form }: ExpenseFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const kept = taxesOf(form.values);
  const areLost = form.values.taxes.length > 1 && kept.length === 0;
  const words = kept.map(({ rate, taxMinor }) =>
    rate === null ? format.money(taxMinor) : format.percent(rate),
  );
  return (
    <Stack gap="none">
      <SelectFace
        label={t('expenses.rates.label')}
        text={words.join(' · ')}
        placeholder={t('common.none')}
        doubt={areLost}
        hint={areLost ? t('expenses.rates.lost') : undefined}
        disabled={form.isLocked('taxMinor')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TaxRatesSheet form={form} onClose={() => setIsOpen(false)} />}
    </Stack>
  );
}

function TaxRatesSheet({ form: expense, onClose }: ExpenseFieldsProps & { onClose(): void }) {
  const { t } = useTranslation();
  const [known = [EMPTY_RATE]] = [taxesOf(expense.values), expense.values.taxes].filter(
    taxes => taxes.length > 0,
  );
  const form = useForm({
    initial: { taxes: known as RateValues[] },
    check(values) {
      const filled = values.taxes.some(one => Object.values(one).some(value => value !== null));
      const { taxes = [] } = validate(expensePatchSchema, filled ? values : {});
      const amountMinor = expense.values.amountMinor || Infinity;
      checkExpense({ amountMinor, taxMinor: sumOfTaxes(taxes), taxes });
      return taxes;
    },
    async save(taxes) {
      expense.set('taxes', taxes);
      if (taxes.length > 0) {
        expense.set('taxMinor', sumOfTaxes(taxes));
      }
    },
    onSaved: onClose,
  });
  const askToLeave = useAskToLeave(form);
  const { taxes } = form.values;

  /** The tax follows from the rate and the net, and can then be typed over. */
  const change = (index: number, name: 'rate' | 'netMinor') => (value: number | null) => {
    const { rate, netMinor }: Partial<RateValues> = { ...taxes[index], [name]: value };
    form.set(`taxes.${index}.${name}`, value);
    if (Number.isFinite(rate) && Number.isFinite(netMinor)) {
      form.set(`taxes.${index}.taxMinor`, multiply(netMinor ?? 0, rate ?? 0));
    }
  };

  return (
    <Sheet
      title={t('expenses.rates.title')}
      subtitle={t('expenses.rates.subtitle')}
      onClose={() => askToLeave(onClose)}
      footer={<FormFooter form={form} label={t('common.done')} />}
    >
      {taxes.map((_, index) => (
        <Row key={index} align="start" gap="none">
          <Stack grow>
            <FieldRow weights={[3, 5, 4]} minWidth={84}>
              <PercentField
                {...form.field(`taxes.${index}.rate`)}
                label={t('expenses.rates.rate')}
                onChange={change(index, 'rate')}
              />
              <AmountField
                {...form.field(`taxes.${index}.netMinor`)}
                label={t('expenses.fields.net')}
                onChange={change(index, 'netMinor')}
              />
              <AmountField
                {...form.field(`taxes.${index}.taxMinor`)}
                label={t('expenses.fields.tax')}
              />
            </FieldRow>
          </Stack>
          <IconButton
            icon="trash-outline"
            variant="muted"
            label={t('common.remove')}
            onPress={() =>
              form.set(
                'taxes',
                taxes.filter((_one, at) => at !== index),
              )
            }
          />
        </Row>
      ))}
      <Row>
        <Button
          variant="link"
          size="pill"
          icon="add"
          label={t('expenses.rates.add')}
          onPress={() => form.set('taxes', [...taxes, EMPTY_RATE])}
        />
      </Row>
    </Sheet>
  );
}
