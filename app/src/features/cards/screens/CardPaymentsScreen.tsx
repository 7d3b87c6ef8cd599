import { useTranslation } from 'react-i18next';
import { useBusiness, useIsOnline } from '../../../services/workspace';
import { Button, Notice, Section, TextField } from '../../../shared/components';
import { FormError } from '../../../shared/forms';
import { RecordScreen } from '../../../shared/navigation';
import { HowItWorks } from '../components/HowItWorks';
import { useCardSetup } from '../hooks/useCardSetup';

export function CardPaymentsScreen() {
  const { t } = useTranslation();
  const { takesCards } = useBusiness();
  const isOnline = useIsOnline();
  const { form, save, turnOff, lacksGateway } = useCardSetup();

  return (
    <RecordScreen width="narrow" title={t('settings.cards.title')}>
      <Section icon="key-outline" title={t('cards.setup.account')} gap="md">
        {lacksGateway ? (
          <Notice tone="amber" message={t('cards.rules.noGateway')} />
        ) : (
          <>
            {takesCards && (
              <Notice tone="green" title={t('cards.setup.on')} message={t('cards.setup.stored')} />
            )}
            {!isOnline && (
              <Notice
                tone="amber"
                icon="cloud-offline-outline"
                message={t('cards.setup.offline')}
              />
            )}
            <TextField
              {...form.field('key')}
              kind="secret"
              label={t(takesCards ? 'cards.setup.newKey' : 'cards.setup.key')}
              hint={t('cards.setup.keyHint')}
              onSubmit={save}
            />
            <FormError form={form} />
            <Button
              label={t('cards.setup.save')}
              busy={form.busy}
              disabled={!isOnline}
              onPress={save}
            />
          </>
        )}
        {takesCards && (
          <Button
            variant="danger"
            label={t('cards.off.action')}
            busy={turnOff.busy}
            disabled={!isOnline}
            onPress={turnOff.run}
          />
        )}
      </Section>
      <HowItWorks />
    </RecordScreen>
  );
}
