import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FilterPills,
  Header,
  HeaderAction,
  List,
  Screen,
  SearchField,
  Table,
  type Action,
  type Column,
  type IconName,
} from '../components';
import { useIsWide } from '../hooks/useIsWide';
import { useSearch } from '../hooks/useSearch';
import { useFilters, type ListFilter } from './useFilters';

const ALL = 'all';

interface ListScreenProps<Item> {
  title: string;
  subtitle?: string;
  /** In the order shown. Memoise these three. */
  items: readonly Item[];
  wordsOf(item: Item): (string | null | undefined)[];
  /** They follow "All", unless one of them has the value `all` itself. */
  filters?: readonly ListFilter<Item>[];
  /** The chosen filter. Without `onFilter` it is only the one to start with. */
  filter?: string;
  onFilter?(value: string): void;
  searchPlaceholder: string;
  /** On a phone. */
  renderRow(item: Item): ReactElement;
  /** On a desktop, where pressing a row calls `onOpen`. */
  columns: readonly Column<Item>[];
  onOpen(item: Item): void;
  /** The main action, in the header and in the empty state. */
  add?: Action | false;
  /** For a business that has no such records yet. */
  empty: { icon: IconName; title: string; message?: string; children?: ReactNode };
  actions?: ReactNode;
  /** Above the search, scrolling with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
}

const idOf = ({ id }: { id: string }) => id;

/** A screen of records with a search and filters: cards on a phone, a table on a desktop. */
export function ListScreen<Item extends { id: string }>(props: ListScreenProps<Item>) {
  const { items, filters, header } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [ownFilter, setOwnFilter] = useState(props.filter);
  const choose = props.onFilter ?? setOwnFilter;

  const offered = useMemo(
    () =>
      filters?.some(({ value }) => value === ALL)
        ? filters
        : [{ value: ALL, label: t('common.all'), test: () => true }, ...(filters ?? [])],
    [filters, t],
  );
  const { query, setQuery, found } = useSearch(items, props.wordsOf);
  const { value, shown, pills } = useFilters(
    found,
    offered,
    props.onFilter ? props.filter : ownFilter,
  );

  function showAll() {
    setQuery('');
    choose(ALL);
  }

  const add = props.add ? { icon: 'add' as const, ...props.add } : undefined;
  const hasItems = items.length > 0;
  const tools = hasItems && (
    <>
      <SearchField value={query} onChange={setQuery} placeholder={props.searchPlaceholder} />
      {pills.length > 1 && <FilterPills options={pills} value={value} onChange={choose} />}
    </>
  );
  const empty = hasItems ? (
    <EmptyState
      icon="search-outline"
      tone="slate"
      title={t('common.noMatch.title')}
      message={t('common.noMatch.message')}
      action={{ label: t('common.noMatch.action'), onPress: showAll }}
    />
  ) : (
    <EmptyState {...props.empty} action={add} />
  );

  return (
    <Screen
      scroll={false}
      footer={props.footer}
      header={
        <Header
          title={props.title}
          subtitle={hasItems ? props.subtitle : undefined}
          onBack={isWide ? undefined : navigation.goBack}
          actions={
            <>
              {props.actions}
              {add && <HeaderAction primary {...add} />}
            </>
          }
        />
      }
    >
      {isWide && hasItems ? (
        <Table
          items={shown}
          keyOf={idOf}
          columns={props.columns}
          onPressRow={props.onOpen}
          header={header}
          toolbar={tools}
          empty={empty}
        />
      ) : (
        <List
          items={shown}
          keyOf={idOf}
          renderItem={props.renderRow}
          header={
            <>
              {header}
              {tools}
            </>
          }
          empty={empty}
        />
      )}
    </Screen>
  );
}
