import { LANGUAGE_NAMES, type Client } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { KeyValue, Section, Text } from '../../../shared/components';

/** The notes and billing details, for a client who has any. */
export function ClientDetails({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { notes, billingAddress, taxNumber, language } = client;
  return (
    <>
      {notes !== '' && (
        <Section icon="reader-outline" title={t('clients.fields.notes')}>
          <Text selectable>{notes}</Text>
        </Section>
      )}
      {(billingAddress ?? taxNumber ?? language) && (
        <Section icon="document-text-outline" title={t('clients.billing')}>
          {billingAddress && (
            <KeyValue label={t('clients.fields.address')} value={billingAddress} />
          )}
          {taxNumber && <KeyValue label={t('clients.fields.taxNumber')} value={taxNumber} />}
          {language && (
            <KeyValue label={t('clients.fields.language')} value={LANGUAGE_NAMES[language]} />
          )}
        </Section>
      )}
    </>
  );
}
