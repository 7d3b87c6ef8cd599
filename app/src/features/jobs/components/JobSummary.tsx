import { awaitsBooking, JOB_STEPS, joinFilled, type Job } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCollection } from '../../../services/workspace';
import {
  Card,
  Divider,
  IconTile,
  ListRow,
  Notice,
  Row,
  Stack,
  Steps,
  Text,
} from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { sizes, spacing } from '../../../theme';
import { SiteRow } from '../../clients';
import { useTeam } from '../../team';
import { useJobWords } from '../hooks/useJobWords';
import { OverlapWarning } from './OverlapWarning';
import { TeamAvatars } from './TeamAvatars';

/** A phone's header may cut a longer title off. */
const LONGEST_WHOLE_TITLE = 28;

function instructionsOf({ title, notes }: Job): string {
  if (title.length <= LONGEST_WHOLE_TITLE) {
    return notes === title ? '' : notes;
  }
  return notes.startsWith(title) ? notes : joinFilled([title, notes], '\n');
}

/** What someone at the wheel needs first: how far along, where, when, who, and what to do. */
export function JobSummary({ job }: { job: Job }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { nameOf } = useTeam();
  const { windowOf } = useJobWords();
  const site = useCollection('sites').get(job.siteId);
  const step = JOB_STEPS.findIndex(status => status === job.status);
  const instructions = instructionsOf(job);
  const needsAnotherVisit = awaitsBooking(job) && job.status !== 'unscheduled';

  return (
    <Stack gap="md" style={isWide ? styles.desktop : styles.phone}>
      {step >= 0 && (
        <Steps steps={JOB_STEPS.map(status => t(`jobs.status.${status}`))} current={step} />
      )}
      {job.status === 'cancelled' && <Notice tone="slate" message={t('jobs.wasCancelled')} />}
      <Card padding="none">
        <Stack gap="none" style={styles.rows}>
          {site && <SiteRow site={site} position="plain" />}
          <Divider />
          <ListRow
            position="plain"
            leading={<IconTile icon="time-outline" />}
            title={needsAnotherVisit ? t('jobs.actions.anotherVisit') : windowOf(job)}
            subtitle={job.assigneeIds.map(nameOf).join(', ') || t('jobs.unassigned')}
            trailing={<TeamAvatars ids={job.assigneeIds} size={32} />}
          />
          {instructions ? (
            <>
              <Divider />
              <Row gap="md" align="start" style={styles.instructions}>
                <IconTile icon="reader-outline" />
                <Stack gap="none" grow>
                  <Text variant="label">{t('jobs.fields.instructions')}</Text>
                  <Text variant="small" tone="secondary" selectable>
                    {instructions}
                  </Text>
                </Stack>
              </Row>
            </>
          ) : null}
        </Stack>
      </Card>
      <OverlapWarning job={job} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  phone: { paddingHorizontal: sizes.gutter, paddingTop: spacing.md, paddingBottom: spacing.xs },
  desktop: { padding: sizes.gutter },
  rows: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  instructions: { paddingVertical: 6 },
});
