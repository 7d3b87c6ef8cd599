import { useNavigation } from '@react-navigation/native';
import { standingJobOf, type RequestStatus } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Button, Footer } from '../../../shared/components';
import type { RequestActions } from '../hooks/useRequestActions';

export function RequestFooter({
  status,
  actions,
}: {
  status: RequestStatus;
  actions: RequestActions;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { jobs, reopen } = actions;
  const job = standingJobOf(jobs);

  if (job) {
    return (
      <Footer>
        <Button
          icon="briefcase-outline"
          label={t('requests.openJob')}
          onPress={() => navigation.navigate('Job', { id: job.id })}
        />
      </Footer>
    );
  }
  return status === 'closed' ? (
    <Footer>
      <Button
        variant="secondary"
        label={t('requests.reopen')}
        busy={reopen.busy}
        onPress={reopen.run}
      />
    </Footer>
  ) : (
    <Footer>
      <Button variant="secondary" label={t('requests.createQuote')} onPress={actions.createQuote} />
      <Button label={t('requests.createJob')} onPress={actions.createJob} />
    </Footer>
  );
}
