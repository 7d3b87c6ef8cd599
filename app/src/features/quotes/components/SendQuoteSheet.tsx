import { quoteWhenSent, type Quote } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { SendSheet } from '../../delivery';
import { useQuoteWords } from '../hooks/useQuoteWords';

export function SendQuoteSheet({ quote, onClose }: { quote: Quote; onClose(): void }) {
  const { t } = useTranslation();
  const { placeOf } = useQuoteWords();
  return (
    <SendSheet
      title={t('quotes.send')}
      subtitle={placeOf(quote)}
      record={quote}
      whenSent={quoteWhenSent(quote, new Date().toISOString())}
      onClose={onClose}
    />
  );
}
