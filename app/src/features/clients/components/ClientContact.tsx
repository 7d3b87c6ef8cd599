import type { Client } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Section, Text } from '../../../shared/components';
import { useReachOut } from '../hooks/useReachOut';
import { ContactLine } from './ContactLine';

export function ClientContact({ client: { phone, email } }: { client: Client }) {
  const { t } = useTranslation();
  const { call, mail } = useReachOut();
  return (
    <Section icon="person-outline" title={t('clients.contact')} gap="none">
      {phone && (
        <ContactLine
          icon="call-outline"
          text={phone}
          action={{ label: t('clients.reach.call'), onPress: () => call(phone) }}
        />
      )}
      {email && (
        <ContactLine
          icon="mail-outline"
          text={email}
          action={{ label: t('clients.reach.mail'), onPress: () => mail(email) }}
        />
      )}
      {!phone && !email && <Text tone="muted">{t('clients.noContact')}</Text>}
    </Section>
  );
}
