import { taxRateSchema, validate, withOneDefault, type TaxRate } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import { useBusiness, useWrites } from '../../../services/workspace';
import {
  Button,
  FieldRow,
  PercentField,
  Sheet,
  SwitchRow,
  TextField,
} from '../../../shared/components';
import { FormFooter, useAskToLeave, useForm } from '../../../shared/forms';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';

/** Edits a tax rate, or adds one. */
export function TaxRateSheet({ taxRate, onClose }: { taxRate?: TaxRate; onClose(): void }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const writes = useWrites();
  const rates = business.taxRates ?? [];
  const isFirst = rates.length === 0;
  const store = (...given: Parameters<typeof withOneDefault>) =>
    writes.update('businesses', business, withOneDefault(...given));

  const form = useForm({
    initial: {
      name: isFirst ? t('settings.taxRates.standard') : '',
      rate: null,
      wording: null,
      isDefault: isFirst,
      ...taxRate,
    },
    check: values => validate(taxRateSchema, { id: newId(), ...values }),
    save: saved =>
      store(
        taxRate ? rates.map(rate => (rate.id === saved.id ? saved : rate)) : [...rates, saved],
        saved.isDefault ? saved : undefined,
      ),
    onSaved: onClose,
  });
  const askToLeave = useAskToLeave(form);

  const remove = useDestructiveAction(
    {
      title: t('settings.taxRates.deleteTitle', { name: taxRate?.name }),
      message: t('settings.taxRates.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    async ({ id }: TaxRate) => {
      await store(rates.filter(rate => rate.id !== id));
      onClose();
    },
  );

  return (
    <Sheet
      title={taxRate?.name ?? t('settings.taxRates.add')}
      onClose={() => askToLeave(onClose)}
      footer={
        <FormFooter form={form}>
          {taxRate && (
            <Button
              variant="danger"
              label={t('common.delete')}
              onPress={() => remove.run(taxRate)}
            />
          )}
        </FormFooter>
      }
    >
      <FieldRow weights={[2, 1]}>
        <TextField {...form.field('name')} label={t('settings.taxRates.name')} />
        <PercentField
          {...form.field('rate')}
          label={t('settings.taxRates.rate')}
          onSubmit={form.submit}
        />
      </FieldRow>
      <TextField
        {...form.field('wording')}
        label={t('common.optional', { label: t('settings.taxRates.wording') })}
        hint={t('settings.taxRates.wordingHint')}
        kind="multiline"
      />
      <SwitchRow {...form.field('isDefault')} label={t('settings.taxRates.useByDefault')} />
    </Sheet>
  );
}
