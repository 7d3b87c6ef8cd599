import { getCountry } from 'countries-and-timezones';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device';
import {
  FieldRow,
  QuantityField,
  Section,
  SelectField,
  TextField,
} from '../../../shared/components';
import { FormFooter } from '../../../shared/forms';
import { useFormat } from '../../../shared/hooks/useFormat';
import { RecordScreen } from '../../../shared/navigation';
import { NEXT_NUMBERS } from '@vanclerk/core';
import { countryOptions, CURRENCY_OPTIONS, LANGUAGE_OPTIONS } from '../../accounts';
import { LogoRow } from '../components/LogoRow';
import { useBusinessForm } from '../hooks/useBusinessForm';

const zoneOptions = (country: string, ...others: string[]) =>
  [...new Set([...others, ...(getCountry(country)?.timezones ?? [])])].map(value => ({
    value,
    label: value
      .replaceAll('_', ' ')
      .replace(/^\w+\//, '')
      .replaceAll('/', ', '),
  }));

export function BusinessDetailsScreen() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const device = useDevice();
  const countries = useMemo(() => countryOptions(language), [language]);
  const form = useBusinessForm(
    'name',
    'address',
    'phone',
    'email',
    'taxNumber',
    'country',
    'currency',
    'timeZone',
    'locale',
    'paymentTermsDays',
    'paymentInstructions',
    ...NEXT_NUMBERS,
  );
  const zones = zoneOptions(form.values.country, form.values.timeZone, device.timeZone);

  return (
    <RecordScreen
      width="narrow"
      title={t('settings.details.title')}
      footer={<FormFooter form={form} />}
    >
      <Section gap="md" icon="business-outline" title={t('settings.details.business')}>
        <LogoRow />
        <TextField {...form.field('name')} label={t('accounts.businessName')} />
        <TextField
          {...form.field('address')}
          label={t('settings.details.address')}
          kind="multiline"
        />
        <FieldRow minWidth={220}>
          <TextField {...form.field('phone')} label={t('settings.details.phone')} kind="phone" />
          <TextField {...form.field('email')} label={t('accounts.email')} kind="email" />
        </FieldRow>
        <TextField
          {...form.field('taxNumber')}
          label={t('settings.details.taxNumber')}
          kind="code"
        />
      </Section>
      <Section gap="md" icon="globe-outline" title={t('settings.details.region')}>
        <FieldRow weights={[2, 1]} minWidth={96}>
          <SelectField
            {...form.field('country')}
            label={t('accounts.country')}
            options={countries}
          />
          <SelectField
            {...form.field('currency')}
            label={t('accounts.currency')}
            options={CURRENCY_OPTIONS}
          />
        </FieldRow>
        <FieldRow>
          <SelectField
            {...form.field('timeZone')}
            label={t('settings.details.timeZone')}
            options={zones}
          />
          <SelectField
            {...form.field('locale')}
            label={t('settings.details.clientLanguage')}
            options={LANGUAGE_OPTIONS}
          />
        </FieldRow>
      </Section>
      <Section gap="md" icon="document-text-outline" title={t('settings.details.gettingPaid')}>
        <QuantityField
          {...form.field('paymentTermsDays')}
          label={t('settings.details.paymentTerms')}
        />
        <TextField
          {...form.field('paymentInstructions')}
          label={t('settings.details.paymentInstructions')}
          hint={t('settings.details.paymentInstructionsHint')}
          kind="multiline"
        />
      </Section>
      <Section gap="md" icon="list-outline" title={t('settings.details.nextNumbers')}>
        <FieldRow minWidth={96}>
          {NEXT_NUMBERS.map(name => (
            <QuantityField key={name} {...form.field(name)} label={t(`settings.details.${name}`)} />
          ))}
        </FieldRow>
      </Section>
    </RecordScreen>
  );
}
