import { hasExpired, type Quote } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../services/workspace';
import { KeyValue, Notice, Section } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useTeam } from '../../team';

export function QuoteTerms({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { nameOf } = useTeam();
  return (
    <Section icon="calculator-outline" title={t('quotes.terms')}>
      {hasExpired(quote, today) && <Notice tone="amber" message={t('quotes.hasExpired')} />}
      <KeyValue label={t('quotes.fields.validUntil')} value={format.date(quote.validUntil)} />
      {quote.sentAt && (
        <KeyValue label={t('quotes.fields.sentOn')} value={format.dayOf(quote.sentAt)} />
      )}
      <KeyValue label={t('quotes.fields.createdOn')} value={format.dayOf(quote.createdAt)} />
      <KeyValue label={t('quotes.fields.createdBy')} value={nameOf(quote.createdBy)} />
    </Section>
  );
}
