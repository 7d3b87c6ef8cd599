import { useNavigation } from '@react-navigation/native';
import type { Quote } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';
import { useQuoteWrites } from './useQuoteWrites';

/** What the buttons of a quote's screen do. Those that end the quote ask first. */
export function useQuoteActions(quote: Quote) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const quoteWrites = useQuoteWrites();

  const question = (step: 'decline' | 'delete') => ({
    title: t(`quotes.${step}.title`),
    message: t(`quotes.${step}.message`),
    confirmLabel: t(`quotes.${step}.action`),
  });

  return {
    accept: useAction(() => quoteWrites.setStatus(quote, 'accepted')),
    decline: useDestructiveAction(question('decline'), () =>
      quoteWrites.setStatus(quote, 'declined'),
    ),
    remove: useDestructiveAction(question('delete'), async () => {
      await quoteWrites.remove(quote);
      toast(t('quotes.delete.done'));
      navigation.goBack();
    }),
    edit: () => navigation.navigate('QuoteForm', { id: quote.id }),
    copy: () => navigation.navigate('QuoteForm', { copyOf: quote.id }),
    schedule: () => navigation.navigate('JobForm', { quoteId: quote.id }),
  };
}

export type QuoteActions = ReturnType<typeof useQuoteActions>;
