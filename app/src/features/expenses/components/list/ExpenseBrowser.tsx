import { sortBy } from '@vanclerk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FilterPills,
  GroupLabel,
  List,
  Row,
  SearchField,
  Stack,
  Text,
  type RowPosition,
} from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { useIsWide } from '../../../../shared/hooks/useIsWide';
import { useCategories } from '../../hooks/useCategories';
import { isGroup, useExpenseGroups } from '../../hooks/useExpenseGroups';
import type { ExpenseListState } from '../../hooks/useExpenseList';
import { ExpenseRow } from '../ExpenseRow';
import { ExpenseTable } from './ExpenseTable';
import { FilterButton } from './FilterButton';
import { NoExpenses } from './NoExpenses';
import { OwedToMembers } from './OwedToMembers';

interface ExpenseBrowserProps {
  list: ExpenseListState;
  /** Above the table, on a desktop. */
  header?: ReactNode;
  startsSearching?: boolean;
}

/** Search, filters and the expenses that they leave: a table on a desktop, grouped rows on a phone. */
export function ExpenseBrowser({ list, header, startsSearching }: ExpenseBrowserProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const format = useFormat();
  const { items, foundElsewhere } = list;
  const isNarrowed = list.isSearching || list.category || list.filterCount > 0;

  const search = (
    <SearchField
      autoFocus={startsSearching}
      placeholder={t('expenses.search')}
      value={list.query}
      onChange={list.setQuery}
    />
  );
  const owed = list.filter.state === 'toRepay' && items.length > 0 && (
    <OwedToMembers expenses={items} />
  );
  const empty = <NoExpenses list={list} />;
  const footer = foundElsewhere > 0 && (
    <Row justify="center">
      <Button
        variant="secondary"
        icon="search-outline"
        label={t('expenses.foundElsewhere', { count: foundElsewhere })}
        onPress={list.lookEverywhere}
      />
    </Row>
  );

  if (isWide) {
    const toolbar = (
      <>
        {search}
        <Stack grow>
          <CategoryPills list={list} />
        </Stack>
        {header && isNarrowed ? (
          <Text variant="amount">{format.money(list.totalMinor)}</Text>
        ) : null}
        <FilterButton list={list} />
      </>
    );
    const above = (header || owed) && (
      <>
        {header}
        {owed}
      </>
    );
    return <ExpenseTable {...{ items, toolbar, footer, empty }} header={above} />;
  }
  return (
    <GroupedExpenses {...{ list, footer, empty }}>
      <Row>
        <Stack grow>{search}</Stack>
        <FilterButton list={list} />
      </Row>
      <CategoryPills list={list} />
      {owed}
    </GroupedExpenses>
  );
}

function CategoryPills({ list: { totals, category, setCategory } }: { list: ExpenseListState }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { labelOf } = useCategories();
  const present = sortBy([...totals.byCategory], ([, sum]) => -sum.totalMinor).map(
    ([name]) => name,
  );
  const options = [...new Set([null, ...present, category])].map(value => ({
    value,
    label: value ? labelOf(value) : t('common.all'),
    count: isWide ? ((value ? totals.byCategory.get(value) : totals)?.count ?? 0) : undefined,
  }));
  return (
    <FilterPills
      label={t('expenses.fields.category')}
      options={options}
      value={category}
      onChange={setCategory}
    />
  );
}

interface GroupedExpensesProps {
  list: ExpenseListState;
  footer: ReactNode;
  empty: ReactNode;
  children: ReactNode;
}

function GroupedExpenses({ list, children, ...ends }: GroupedExpensesProps) {
  const format = useFormat();
  const rows = useExpenseGroups(list.items, list.filter);

  function positionAt(index: number): RowPosition {
    const [opens, closes] = [rows[index - 1], rows[index + 1]].map(row => !row || isGroup(row));
    if (opens) {
      return closes ? 'only' : 'first';
    }
    return closes ? 'last' : 'middle';
  }

  return (
    <List
      {...ends}
      grouped
      header={children}
      items={rows}
      keyOf={({ id }) => id}
      renderItem={(row, _position, index) =>
        isGroup(row) ? (
          <GroupLabel inList title={row.title} trailing={format.money(row.totalMinor)} />
        ) : (
          <ExpenseRow expense={row} position={positionAt(index)} />
        )
      }
    />
  );
}
