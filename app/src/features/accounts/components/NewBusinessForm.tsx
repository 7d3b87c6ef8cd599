import { languageOf } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldRow, SelectField, Stack, TextField } from '../../../shared/components';
import { FormError } from '../../../shared/forms';
import { useNewBusinessForm } from '../hooks/useNewBusinessForm';
import { countryOptions, CURRENCY_OPTIONS, currencyOf, LANGUAGE_OPTIONS } from '../options';

export function NewBusinessForm() {
  const { t, i18n } = useTranslation();
  const form = useNewBusinessForm();
  const countries = useMemo(() => countryOptions(languageOf(i18n.language)), [i18n.language]);

  function chooseCountry(country: string | null) {
    form.set('country', country ?? '');
    form.set('currency', currencyOf(country ?? '') ?? form.values.currency);
  }

  return (
    <Stack gap="md">
      <TextField {...form.field('name')} label={t('accounts.businessName')} />
      <TextField {...form.field('ownerName')} label={t('accounts.yourName')} kind="name" />
      <SelectField
        {...form.field('country')}
        label={t('accounts.country')}
        options={countries}
        onChange={chooseCountry}
      />
      <FieldRow>
        <SelectField
          {...form.field('currency')}
          label={t('accounts.currency')}
          options={CURRENCY_OPTIONS}
        />
        <SelectField
          {...form.field('locale')}
          label={t('accounts.language')}
          options={LANGUAGE_OPTIONS}
        />
      </FieldRow>
      <FormError form={form} />
      <Button label={t('accounts.createBusiness')} busy={form.busy} onPress={form.submit} />
    </Stack>
  );
}
