import { hasExpired, type Quote, type QuoteStatus } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../services/workspace';
import { Badge } from '../../../shared/components';
import type { Tone } from '../../../theme';

const TONES: Record<QuoteStatus, Tone> = {
  draft: 'neutral',
  sent: 'sky',
  accepted: 'green',
  declined: 'red',
};

export function QuoteBadge({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  return hasExpired(quote, useToday()) ? (
    <Badge tone="amber" label={t('quotes.expired')} />
  ) : (
    <Badge tone={TONES[quote.status]} label={t(`quotes.status.${quote.status}`)} />
  );
}
