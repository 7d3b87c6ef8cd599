import { useNavigation } from '@react-navigation/native';
import { signedAmountOf, type Expense } from '@vanclerk/core';
import { ListRow } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { Thumbnail } from '../../attachments';
import { useCategories } from '../hooks/useCategories';

export function ExpenseRow({ expense }: { expense: Expense }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { labelOf } = useCategories();
  return (
    <ListRow
      leading={<Thumbnail attachmentId={expense.attachmentId} height={46} icon="receipt-outline" />}
      title={expense.vendor}
      subtitle={`${format.date(expense.date, 'short')} · ${labelOf(expense.category)}`}
      trailing={format.money(signedAmountOf(expense))}
      onPress={() => navigation.navigate('ExpenseForm', { id: expense.id })}
    />
  );
}
