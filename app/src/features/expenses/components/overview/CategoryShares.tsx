import { sumOf } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Dot, ProgressBar, Row, Stack, Text } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { useIsWide } from '../../../../shared/hooks/useIsWide';
import { chartColors, spacing } from '../../../../theme';
import type { MonthOverview } from '../../hooks/useMonthOverview';

const SHOWN_AT_FIRST = 4;

/** What each category took of a month, largest first. */
export function CategoryShares({ categories }: Pick<MonthOverview, 'categories'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const [showsAll, setShowsAll] = useState(false);
  const spentMinor = sumOf(categories, ({ totalMinor }) => Math.max(0, totalMinor)) || 1;
  const more = categories.length - SHOWN_AT_FIRST;
  // The button takes the room of one more category.
  const isShortened = !showsAll && more > 1;

  return (
    <Stack>
      {categories
        .slice(0, isShortened ? SHOWN_AT_FIRST : undefined)
        .map(({ category, label, color, totalMinor }) => {
          const share = Math.max(0, totalMinor) / spentMinor;
          const bar = (
            <ProgressBar
              {...{ label, color }}
              value={share}
              style={[styles.track, !isWide && styles.inline]}
            />
          );
          return (
            <Stack key={category} gap="xs">
              <Row>
                <Dot color={color} />
                <Text variant="small" weight="medium" grow={isWide} style={!isWide && styles.name}>
                  {label}
                </Text>
                {isWide ? (
                  <Text variant="small" tone="muted">
                    {format.percent(Math.round(share * 100) / 100)}
                  </Text>
                ) : (
                  bar
                )}
                <Text variant="smallLabel" align="right" style={styles.amount}>
                  {format.money(totalMinor)}
                </Text>
              </Row>
              {isWide && bar}
            </Stack>
          );
        })}
      {isShortened && (
        <Button
          variant="link"
          size="pill"
          trailingIcon="chevron-down"
          label={t('expenses.overview.moreCategories', { more })}
          onPress={() => setShowsAll(true)}
          style={styles.more}
        />
      )}
      {categories.length === 0 && (
        <Text variant="small" tone="muted">
          {t('expenses.empty.month')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { width: '36%' },
  track: { backgroundColor: chartColors.track },
  inline: { flex: 1 },
  amount: { minWidth: 76 },
  more: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
