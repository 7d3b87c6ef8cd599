import { JOB_STEPS, toWallClock, type Job, type JobStatus } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMember, useToday } from '../../../services/workspace';
import { Logo, Row, Stack, Text, Touchable } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { useNow } from '../../../shared/hooks/useNow';
import { colors, radii, sizes, spacing } from '../../../theme';
import { useTeam } from '../../team';

const { hero } = colors;
const FIGURE_COLORS = {
  scheduled: hero.sky,
  en_route: hero.amber,
  in_progress: hero.white,
  completed: hero.green,
};

function partOfDay(time: string) {
  if (time < '12:00') {
    return 'morning';
  }
  return time < '18:00' ? 'afternoon' : 'evening';
}

interface HeroProps {
  jobs: readonly Job[];
  /** The status that the day's list is narrowed to. */
  status: JobStatus | null;
  onChooseStatus(status: JobStatus | null): void;
}

export function Hero({ jobs, status, onChooseStatus }: HeroProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const today = useToday();
  const name = useTeam().firstNameOf(useMember().id);
  const { time } = toWallClock(useNow(60_000), format.timeZone);
  const date = format.date(today, 'long');
  const jobsWord = t('today.jobs', { count: jobs.length });

  return (
    <View style={[styles.hero, isWide && styles.wideHero]}>
      <Row gap={isWide ? 'lg' : 'md'} grow={isWide}>
        <Logo size={isWide ? 64 : 46} ground={hero.tile} />
        <Stack gap="none" grow>
          <Text variant={isWide ? 'largeTitle' : 'title'} tone="inverse" heading={1}>
            {t(`today.greeting.${partOfDay(time)}`, { name })}
          </Text>
          <Text variant={isWide ? 'body' : 'small'} color={hero.textMuted}>
            {isWide ? `${date} · ${jobs.length} ${jobsWord}` : date}
          </Text>
        </Stack>
        {!isWide && (
          <View accessible style={[styles.tile, styles.total]}>
            <Text variant="title" tone="inverse">
              {jobs.length}
            </Text>
            <Text variant="caption" weight="semibold" tone="inverse">
              {jobsWord}
            </Text>
          </View>
        )}
      </Row>
      <Row wrap align="stretch" role="group" aria-label={t('today.byStatus')}>
        {JOB_STEPS.map(step => {
          const count = jobs.filter(job => job.status === step).length;
          const isChosen = step === status;
          return (
            <Touchable
              key={step}
              role="checkbox"
              aria-checked={isChosen}
              disabled={count === 0}
              activeColor={hero.tilePressed}
              onPress={() => onChooseStatus(isChosen ? null : step)}
              style={[
                styles.tile,
                isWide ? styles.wideCount : styles.count,
                isChosen && styles.chosen,
              ]}
            >
              <Text variant={isWide ? 'figure' : 'heading'} color={FIGURE_COLORS[step]}>
                {count}
              </Text>
              <Text variant={isWide ? 'small' : 'caption'} weight="semibold" tone="inverse">
                {t(`jobs.status.${step}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, padding: sizes.gutter, backgroundColor: hero.ground },
  wideHero: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.raised,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: hero.tile,
    outlineColor: hero.white,
  },
  total: { minWidth: 52, paddingHorizontal: spacing.sm, paddingBottom: 2 },
  count: { flexGrow: 1, minWidth: '22%', paddingVertical: spacing.xs },
  wideCount: { minWidth: 116, padding: spacing.sm },
  chosen: { borderColor: hero.white },
});
