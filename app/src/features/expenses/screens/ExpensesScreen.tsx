import { useNavigation } from '@react-navigation/native';
import { monthOf, type CalendarMonth } from '@vanclerk/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../services/workspace';
import { Header, HeaderAction, Screen, SectionHeading, Stack } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import type { ScreenProps } from '../../../shared/navigation';
import { ExpenseRow } from '../components/ExpenseRow';
import { ExportAction } from '../components/ExportAction';
import { ExpenseBrowser } from '../components/list/ExpenseBrowser';
import { NoExpensesYet } from '../components/list/NoExpenses';
import { NewExpenseAction } from '../components/NewExpenseAction';
import { MonthCards } from '../components/overview/MonthCards';
import { MonthPicker } from '../components/overview/MonthPicker';
import { OpenItems } from '../components/overview/OpenItems';
import { useAllExpenses } from '../hooks/useAllExpenses';
import { useExpenseList } from '../hooks/useExpenseList';
import { asMonth, monthsFrom } from '../periods';

const LATEST_SHOWN = 3;

interface MonthProps {
  month: CalendarMonth;
  onPick(month: CalendarMonth): void;
}

export function ExpensesScreen({ navigation, route }: ScreenProps<'Expenses'>) {
  const today = useToday();
  const month = asMonth(route.params?.month) ?? monthOf(today);
  const onPick = useCallback(
    (picked: string) => navigation.setParams({ month: picked }),
    [navigation],
  );
  const Layout = useIsWide() ? MonthWithTable : MonthAtAGlance;
  return <Layout month={month} onPick={onPick} />;
}

function MonthWithTable(props: MonthProps) {
  const { t } = useTranslation();
  const list = useExpenseList({ month: props.month });
  const actions = (
    <>
      <ExportAction range={list.filter} />
      <NewExpenseAction />
    </>
  );
  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('navigation.sections.Expenses')}
          beside={<MonthPicker {...props} />}
          actions={actions}
        />
      }
    >
      <ExpenseBrowser
        list={list}
        header={
          <>
            <MonthCards {...props} />
            <OpenItems />
          </>
        }
      />
    </Screen>
  );
}

function MonthAtAGlance({ month, onPick }: MonthProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { newestFirst, byMonth, open } = useAllExpenses();
  const ofMonth = byMonth.get(month);
  // On the first of a month, the latest are still the last month's.
  const latest = ofMonth ?? newestFirst;
  const actions = (
    <>
      <HeaderAction
        icon="search-outline"
        label={t('common.search')}
        onPress={() => navigation.navigate('ExpenseList')}
      />
      <ExportAction range={monthsFrom(month)} />
      <NewExpenseAction />
    </>
  );

  return (
    <Screen header={<Header title={t('navigation.sections.Expenses')} actions={actions} />}>
      {latest.length === 0 ? (
        <NoExpensesYet />
      ) : (
        <>
          <MonthCards month={month} onPick={onPick} />
          <Stack>
            <SectionHeading
              title={t('expenses.overview.latest')}
              action={{
                label: t('expenses.overview.seeAll', { total: latest.length }),
                onPress: () =>
                  navigation.navigate('ExpenseList', ofMonth ? { month } : { filter: 'all' }),
              }}
            />
            {latest.slice(0, LATEST_SHOWN).map(expense => (
              <ExpenseRow key={expense.id} expense={expense} />
            ))}
          </Stack>
        </>
      )}
      {open.length > 0 && (
        <Stack>
          <SectionHeading title={t('expenses.overview.open')} />
          <OpenItems />
        </Stack>
      )}
    </Screen>
  );
}
