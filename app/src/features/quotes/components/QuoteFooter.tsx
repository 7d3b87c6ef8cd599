import { useNavigation } from '@react-navigation/native';
import type { Job, Quote } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Button, Footer } from '../../../shared/components';
import type { QuoteActions } from '../hooks/useQuoteActions';

interface QuoteFooterProps {
  quote: Quote;
  job: Job | undefined;
  actions: QuoteActions;
  onSend(): void;
}

/** The next step for a quote in each status. */
export function QuoteFooter({ quote, job, actions, onSend }: QuoteFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Its email is on its way. Should that fail, the notice above offers another try.
  const status =
    quote.status === 'draft' && quote.mailing?.state === 'queued' ? 'sent' : quote.status;
  const accept = {
    label: t('quotes.accept'),
    busy: actions.accept.busy,
    onPress: actions.accept.run,
  };

  return (
    <Footer>
      {status === 'draft' && (
        <>
          <Button {...accept} variant="secondary" />
          <Button icon="paper-plane-outline" label={t('quotes.send')} onPress={onSend} />
        </>
      )}
      {status === 'sent' && (
        <>
          <Button
            variant="secondary"
            label={t('quotes.decline.action')}
            onPress={actions.decline.run}
          />
          <Button {...accept} icon="checkmark" />
        </>
      )}
      {status === 'accepted' &&
        (job ? (
          <Button
            icon="briefcase-outline"
            label={t('requests.openJob')}
            onPress={() => navigation.navigate('Job', { id: job.id })}
          />
        ) : (
          <Button icon="calendar-outline" label={t('quotes.schedule')} onPress={actions.schedule} />
        ))}
      {status === 'declined' && (
        <Button icon="copy-outline" label={t('quotes.copy')} onPress={actions.copy} />
      )}
    </Footer>
  );
}
