import { firstDayOf, type CalendarMonth } from '@vanclerk/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Divider,
  GroupLabel,
  KeyValue,
  Row,
  Stack,
  Text,
} from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { useIsWide } from '../../../../shared/hooks/useIsWide';
import { useMonthOverview } from '../../hooks/useMonthOverview';
import { CategoryShares } from './CategoryShares';
import { MonthChart } from './MonthChart';
import { MonthPicker } from './MonthPicker';

interface MonthCardsProps {
  month: CalendarMonth;
  onPick(month: CalendarMonth): void;
}

/** A month's total, the chart and the categories: one card on a phone, three on a desktop. */
export const MonthCards = memo(({ month, onPick }: MonthCardsProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const overview = useMonthOverview(month);
  const { count, totalMinor, onJobsMinor, withoutReceipt } = overview;
  const name = format.date(firstDayOf(month), 'month').replace(/^./, first => first.toUpperCase());
  const title = overview.isRunning ? t('expenses.overview.soFar', { month: name }) : name;
  const total = <Text variant="figure">{format.money(totalMinor)}</Text>;
  const chart = <MonthChart overview={overview} onPick={onPick} />;
  const categories = <CategoryShares categories={overview.categories} />;

  if (!isWide) {
    return (
      <Card raised gap="md">
        <Row>
          <Stack grow gap="none">
            <Text variant="small" tone="muted">
              {title} · {t('expenses.count', { count })}
            </Text>
            {total}
          </Stack>
          <MonthPicker month={month} onPick={onPick} />
        </Row>
        {chart}
        <Divider />
        <Stack>
          <GroupLabel title={t('expenses.overview.byCategory')} />
          {categories}
        </Stack>
      </Card>
    );
  }

  const receipts = withoutReceipt
    ? t('expenses.overview.someReceipts', { missing: withoutReceipt })
    : t('expenses.overview.allReceipts', { count });
  return (
    <Row gap="lg" align="stretch">
      <Card raised gap="md" style={styles.total}>
        <Stack grow gap="xs">
          <Text variant="label" heading={2}>
            {title}
          </Text>
          {total}
          <Text variant="small" tone="muted">
            {t('expenses.count', { count })}
            {count > 0 && `, ${receipts}`}
          </Text>
        </Stack>
        <Divider />
        <Stack>
          <KeyValue
            variant="small"
            label={t('expenses.overview.onJobs')}
            value={format.money(onJobsMinor)}
          />
          <KeyValue
            variant="small"
            label={t('expenses.overview.overheads')}
            value={format.money(totalMinor - onJobsMinor)}
          />
          <KeyValue
            variant="small"
            label={t('expenses.overview.tax')}
            value={format.money(overview.taxMinor)}
          />
        </Stack>
      </Card>
      <Card raised gap="sm" style={styles.chart}>
        <Text variant="label" heading={2}>
          {t(overview.isLatestHalf ? 'expenses.overview.lastSix' : 'expenses.overview.byMonth')}
        </Text>
        {chart}
      </Card>
      <Card raised gap="sm" style={styles.categories}>
        <Text variant="label" heading={2}>
          {t('expenses.overview.byCategory')}
        </Text>
        {categories}
      </Card>
    </Row>
  );
});

const styles = StyleSheet.create({
  total: { flex: 4 },
  chart: { flex: 8 },
  categories: { flex: 5 },
});
