import { useNavigation } from '@react-navigation/native';
import type { Quote } from '@vanclerk/core';
import { IconTile, ListRow, type ListRowProps } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useShortDay } from '../../../shared/hooks/useShortDay';
import { useQuoteWords } from '../hooks/useQuoteWords';
import { QuoteBadge } from './QuoteBadge';

export function QuoteRow({ quote, ...row }: { quote: Quote } & Partial<ListRowProps>) {
  const navigation = useNavigation();
  const { money } = useFormat();
  const dayOf = useShortDay();
  const { titleOf } = useQuoteWords();
  return (
    <ListRow
      leading={<IconTile icon="pricetag-outline" />}
      title={titleOf(quote)}
      subtitle={`${dayOf(quote.createdAt)} · ${money(quote.totalMinor)}`}
      trailing={<QuoteBadge quote={quote} />}
      onPress={() => navigation.navigate('Quote', { id: quote.id })}
      {...row}
    />
  );
}
