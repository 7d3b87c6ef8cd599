import { EXPENSE_STATE_NAMES, fold, reachOf, sortBy } from '@vanclerk/core';
import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCollection, useMember } from '../../../../services/workspace';
import {
  Button,
  Footer,
  Pill,
  Row,
  SelectField,
  Sheet,
  Skeleton,
} from '../../../../shared/components';
import { sizes } from '../../../../theme';
import { JobField } from '../../../jobs';
import type { ExpenseListState } from '../../hooks/useExpenseList';
import { PeriodFields } from '../PeriodFields';

/** The filters beyond search and category. They take effect as they are chosen. */
export function FilterButton({ list }: { list: ExpenseListState }) {
  const { t } = useTranslation();
  const members = useCollection('members');
  const seesAll = reachOf(useMember().role, 'expenses.manage') === 'all';
  const [isOpen, setIsOpen] = useState(false);
  const { filter, change, filterCount } = list;
  const close = () => setIsOpen(false);
  const end = (name: 'from' | 'to') => ({
    value: filter[name],
    onChange: (date: string | null) => change({ [name]: date ?? undefined }),
  });
  const isBackwards = filter.from && filter.to && filter.to < filter.from;

  return (
    <View>
      <Pill
        icon="options-outline"
        label={t('expenses.filters.title')}
        count={filterCount || undefined}
        selected={filterCount > 0}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('expenses.filters.title')}
        onClose={close}
        footer={
          <Footer>
            <Button
              variant="secondary"
              label={t('expenses.filters.reset')}
              onPress={list.resetFilter}
            />
            <Button
              label={t('expenses.filters.show', { count: list.items.length })}
              onPress={close}
            />
          </Footer>
        }
      >
        <Row wrap gap="xs" role="radiogroup" aria-label={t('expenses.filters.title')}>
          {[null, ...EXPENSE_STATE_NAMES].map(state => (
            <Pill
              key={state}
              role="radio"
              aria-checked={state === (filter.state ?? null)}
              selected={state === (filter.state ?? null)}
              label={t(state ? `expenses.filters.${state}` : 'common.all')}
              onPress={() => change({ state })}
            />
          ))}
        </Row>
        <PeriodFields
          open
          from={end('from')}
          to={{ ...end('to'), error: isBackwards ? t('expenses.rules.endBeforeStart') : undefined }}
        />
        <Suspense fallback={<Skeleton height={sizes.control} />}>
          <JobField
            label={t('expenses.fields.job')}
            noneLabel={t('expenses.filters.anyJob')}
            value={filter.jobId}
            onChange={jobId => change({ jobId })}
          />
        </Suspense>
        {seesAll && (
          <SelectField
            label={t('expenses.addedBy')}
            noneLabel={t('expenses.filters.anyone')}
            options={sortBy(members.all, ({ name }) => fold(name)).map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={filter.memberId}
            onChange={memberId => change({ memberId })}
          />
        )}
      </Sheet>
    </View>
  );
}
