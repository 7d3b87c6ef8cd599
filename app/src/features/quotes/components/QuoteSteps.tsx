import { QUOTE_STEP, type QuoteStatus } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Notice, Stack, Steps } from '../../../shared/components';

const STEPS = ['draft', 'sent', 'accepted'] as const;

export function QuoteSteps({ status }: { status: QuoteStatus }) {
  const { t } = useTranslation();
  return status === 'declined' ? (
    <Stack padding="lg">
      <Notice
        tone="slate"
        icon="close-circle-outline"
        title={t('quotes.status.declined')}
        message={t('quotes.wasDeclined')}
      />
    </Stack>
  ) : (
    <Stack padding="md">
      <Steps steps={STEPS.map(step => t(`quotes.status.${step}`))} current={QUOTE_STEP[status]} />
    </Stack>
  );
}
