import { LANGUAGE_NAMES, type Client } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useBusiness, useCollection } from '../../../services/workspace';
import { FieldRow, Section, SelectField, TextField, useToast } from '../../../shared/components';
import { FormFooter, useLeaveGuard } from '../../../shared/forms';
import { MissingRecord, RecordScreen, type ScreenProps } from '../../../shared/navigation';
import { LANGUAGE_OPTIONS } from '../../accounts';
import { useClientForm } from '../hooks/useClientForm';
import { useNamesakeHint } from '../hooks/useNamesakeHint';

export function ClientFormScreen({ navigation, route: { params } }: ScreenProps<'ClientForm'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const client = useCollection('clients').get(params?.id);

  function onSaved(id: string) {
    toast(t('common.saved'));
    return client ? navigation.goBack() : navigation.replace('Client', { id });
  }

  return params?.id && !client ? (
    <MissingRecord title={t('clients.edit')} />
  ) : (
    <ClientForm client={client} onSaved={onSaved} />
  );
}

function ClientForm({ client, onSaved }: { client?: Client; onSaved(id: string): void }) {
  const { t } = useTranslation();
  const { locale } = useBusiness();
  const form = useClientForm(client, onSaved);
  const namesakeHint = useNamesakeHint(client ? undefined : form.values.name);
  const optional = (label: string) => t('common.optional', { label });
  useLeaveGuard(form);

  return (
    <RecordScreen
      width="narrow"
      title={t(client ? 'clients.edit' : 'clients.new')}
      footer={<FormFooter form={form} />}
    >
      <Section icon="person-outline" title={t('clients.contact')} gap="md">
        <TextField
          {...form.field('name')}
          kind="name"
          label={t('clients.fields.name')}
          hint={namesakeHint}
          autoFocus={!client}
        />
        <FieldRow minWidth={220}>
          <TextField
            {...form.field('phone')}
            kind="phone"
            label={optional(t('clients.fields.phone'))}
          />
          <TextField
            {...form.field('email')}
            kind="email"
            label={optional(t('clients.fields.email'))}
          />
        </FieldRow>
      </Section>
      {!client && (
        <Section
          icon="location-outline"
          title={t('clients.site.label')}
          trailing={t('clients.optional')}
          gap="md"
        >
          <TextField
            {...form.field('sites.0.address')}
            kind="address"
            label={t('clients.site.address')}
            placeholder={t('clients.site.addressExample')}
          />
          <TextField
            {...form.field('sites.0.access')}
            label={t('clients.site.access')}
            placeholder={t('clients.site.accessExample')}
          />
        </Section>
      )}
      <Section
        icon="document-text-outline"
        title={t('clients.billing')}
        trailing={t('clients.optional')}
        gap="md"
      >
        <TextField
          {...form.field('billingAddress')}
          kind="multiline"
          label={t('clients.fields.billingAddress')}
          placeholder={t('clients.fields.billingAddressExample')}
        />
        <FieldRow minWidth={220}>
          <TextField
            {...form.field('taxNumber')}
            kind="code"
            label={t('clients.fields.taxNumber')}
          />
          <SelectField
            {...form.field('language')}
            label={t('clients.fields.language')}
            noneLabel={t('clients.fields.usualLanguage', { language: LANGUAGE_NAMES[locale] })}
            options={LANGUAGE_OPTIONS}
          />
        </FieldRow>
      </Section>
      <Section
        icon="reader-outline"
        title={t('clients.fields.notes')}
        trailing={t('clients.optional')}
      >
        <TextField
          {...form.field('notes')}
          kind="multiline"
          label={t('clients.fields.notes')}
          hint={t('clients.fields.notesHint')}
        />
      </Section>
    </RecordScreen>
  );
}
