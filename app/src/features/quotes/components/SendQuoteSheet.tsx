import type { Quote } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useQuoteWords } from '../hooks/useQuoteWords';
import { useQuoteWrites } from '../hooks/useQuoteWrites';

interface SendQuoteSheetProps {
  quote: Quote;
  visible: boolean;
  onClose(): void;
}

export function SendQuoteSheet({ quote, ...sheet }: SendQuoteSheetProps) {
  const { t } = useTranslation();
  const { placeOf } = useQuoteWords();
  const { setStatus } = useQuoteWrites();
  const markSent = useAction(() => setStatus(quote, 'sent').finally(sheet.onClose));
  return (
    <Sheet {...sheet} title={t('quotes.send')} subtitle={placeOf(quote)}>
      <Button label={t('quotes.markSent')} busy={markSent.busy} onPress={markSent.run} />
    </Sheet>
  );
}
