import { useNavigation } from '@react-navigation/native';
import type { Quote } from '@vanclerk/core';
import { IconTile, ListRow, type ListRowProps } from '../../../shared/components';
import { useDayWords } from '../../../shared/hooks/useDayWords';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useQuoteWords } from '../hooks/useQuoteWords';
import { QuoteBadge } from './QuoteBadge';

export function QuoteRow({ quote, ...row }: { quote: Quote } & Partial<ListRowProps>) {
  const navigation = useNavigation();
  const { money } = useFormat();
  const { shortDayOf } = useDayWords();
  const { titleOf } = useQuoteWords();
  return (
    <ListRow
      leading={<IconTile icon="pricetag-outline" />}
      title={titleOf(quote)}
      subtitle={`${shortDayOf(quote.createdAt)} · ${money(quote.totalMinor)}`}
      trailing={<QuoteBadge quote={quote} />}
      onPress={() => navigation.navigate('Quote', { id: quote.id })}
      {...row}
    />
  );
}
