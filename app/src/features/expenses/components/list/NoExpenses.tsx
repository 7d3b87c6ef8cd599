import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../shared/components';
import type { ExpenseListState } from '../../hooks/useExpenseList';

export function NoExpensesYet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('expenses.empty.title')}
      message={t('expenses.empty.message')}
      action={{
        icon: 'camera-outline',
        label: t('expenses.capture'),
        onPress: () => navigation.navigate('Capture'),
      }}
    />
  );
}

/** Why a list is empty, and the way on from there. */
export function NoExpenses({ list }: { list: ExpenseListState }) {
  const { t } = useTranslation();
  const { state } = list.filter;
  if (!list.hasAny) {
    return <NoExpensesYet />;
  }
  const action = {
    label: t('common.noMatch.action'),
    onPress() {
      list.setQuery('');
      list.lookEverywhere();
    },
  };
  if (list.isSearching || list.category || list.filterCount > (state ? 1 : 0)) {
    const words = { title: t('common.noMatch.title'), message: t('common.noMatch.message') };
    return (
      <EmptyState
        {...words}
        icon="search-outline"
        action={list.foundElsewhere ? undefined : action}
      />
    );
  }
  return state ? (
    <EmptyState
      icon="checkmark-done"
      tone="green"
      title={t(`expenses.empty.${state}`)}
      action={action}
    />
  ) : (
    <EmptyState icon="calendar-outline" title={t('expenses.empty.month')} action={action} />
  );
}
