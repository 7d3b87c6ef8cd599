import { useNavigation } from '@react-navigation/native';
import { dateIn, isOpenJob, joinFacts, type Job } from '@vanclerk/core';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../services/workspace';
import { ListRow, Row, type RowPosition } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useJobWords } from '../hooks/useJobWords';
import { JobStatusBadge } from './JobStatusBadge';
import { JobTeam } from './JobTeam';
import { StartTile } from './StartTile';

interface JobRowProps {
  job: Job;
  position?: RowPosition;
  /** Instead of the client and the street. */
  subtitle?: string;
  /** For a row with a desktop's room. */
  withTeam?: boolean;
}

export function JobRow({ job, position, subtitle, withTeam }: JobRowProps) {
  const navigation = useNavigation();
  const { clientOf, streetOf } = useJobWords();
  const format = useFormat();
  const today = useToday();
  // On other days the tile shows the date, and an open job's time still matters.
  const time =
    job.start &&
    isOpenJob(job) &&
    dateIn(job.start, format.timeZone) !== today &&
    format.time(job.start);
  const badge = <JobStatusBadge status={job.status} />;
  return (
    <ListRow
      position={position}
      leading={<StartTile start={job.start} />}
      title={job.title}
      titleTrailing={!withTeam && badge}
      trailing={
        withTeam && (
          <Row style={styles.team}>
            <JobTeam job={job} />
            {badge}
          </Row>
        )
      }
      subtitle={subtitle ?? joinFacts([time, clientOf(job), streetOf(job)])}
      onPress={() => navigation.navigate('Job', { id: job.id })}
    />
  );
}

const styles = StyleSheet.create({
  team: { width: 320, maxWidth: '100%' },
});
