import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { Header, HeaderAction, List, Screen } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { sortBy } from '@vanclerk/core';
import { ExpenseRow } from '../components/ExpenseRow';

export function ExpensesScreen({ navigation }: ScreenProps<'Expenses'>) {
  const { t } = useTranslation();
  const { all } = useCollection('expenses');
  const expenses = useMemo(() => sortBy(all, expense => expense.date, 'descending'), [all]);
  const add = (
    <HeaderAction
      primary
      icon="add"
      label={t('expenses.new')}
      onPress={() => navigation.navigate('ExpenseForm')}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<Header title={t('navigation.sections.Expenses')} actions={add} />}
    >
      <List
        items={expenses}
        keyOf={({ id }) => id}
        renderItem={expense => <ExpenseRow expense={expense} />}
      />
    </Screen>
  );
}
