import { EXPENSE_STATE_NAMES, firstDayOf } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../services/workspace';
import { Header, Screen } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import type { ScreenProps } from '../../../shared/navigation';
import { ExportAction } from '../components/ExportAction';
import { ExpenseBrowser } from '../components/list/ExpenseBrowser';
import { NewExpenseAction } from '../components/NewExpenseAction';
import { useExpenseList } from '../hooks/useExpenseList';
import { asMonth, monthOfRange } from '../periods';

export function ExpenseListScreen({ navigation, route: { params } }: ScreenProps<'ExpenseList'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const thisYear = useToday().slice(0, 4);
  const list = useExpenseList({
    month: asMonth(params?.month),
    state: EXPENSE_STATE_NAMES.find(name => name === params?.filter),
    category: params?.category,
  });

  function title() {
    const month = monthOfRange(list.filter);
    if (list.filter.state || !month) {
      return t(
        list.filter.state
          ? `expenses.filters.${list.filter.state}`
          : 'navigation.sections.Expenses',
      );
    }
    const style = month.startsWith(thisYear) ? 'month' : 'monthAndYear';
    return t('expenses.ofMonth', { month: format.date(firstDayOf(month), style) });
  }

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={title()}
          subtitle={`${t('expenses.count', { count: list.items.length })} · ${format.money(list.totalMinor)}`}
          onBack={navigation.goBack}
          actions={
            <>
              <ExportAction range={list.filter} />
              <NewExpenseAction />
            </>
          }
        />
      }
    >
      <ExpenseBrowser
        list={list}
        startsSearching={!params?.month && !params?.filter && !params?.category}
      />
    </Screen>
  );
}
