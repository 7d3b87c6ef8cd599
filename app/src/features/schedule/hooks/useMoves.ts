import { useNavigation } from '@react-navigation/native';
import { jobFromSources, pick, teamAfterMove, type Job, type ServiceRequest } from '@vanclerk/core';
import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../../services/workspace';
import { useToast } from '../../../shared/components';
import { useShowError } from '../../../shared/hooks/useShowError';
import { useJobWrites } from '../../jobs';
import type { Dragged, Slot, Target } from '../drag/drag';

const bookingOf = (job: Job) => pick(job, ['start', 'end', 'assigneeIds']);

/** Moves on the board: letting go books a job or makes one of a request, and a move can be undone. */
export function useMoves() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const showError = useShowError();
  const writes = useJobWrites();
  const { sync } = useWorkspace();

  function offerUndo(before: Job) {
    const undo = () =>
      writes
        .update(sync.current('jobs').get(before.id) ?? before, bookingOf(before))
        .catch(showError);
    toast(t('schedule.moved', { title: before.title }), {
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  async function move(job: Job, fromMemberId: string | null, target: Target) {
    const before = bookingOf(job);
    const after =
      target === 'tray'
        ? { ...before, start: null, end: null }
        : {
            start: target.start,
            end: target.end,
            assigneeIds: teamAfterMove(job.assigneeIds, fromMemberId, target.memberId),
          };
    if (!isEqual(after, before)) {
      await writes.update(job, after);
      offerUndo(job);
    }
  }

  async function convert(request: ServiceRequest, { start, end, memberId }: Slot) {
    const id = await writes.create({
      ...jobFromSources(request, undefined),
      start,
      end,
      assigneeIds: memberId ? [memberId] : [],
    });
    const open = () => navigation.navigate('Job', { id });
    toast(t('schedule.jobMade'), { action: { label: t('schedule.openJob'), onPress: open } });
  }

  function drop({ job, from, request }: Dragged, target: Target) {
    if (job) {
      move(job, from?.memberId ?? null, target).catch(showError);
    } else if (target !== 'tray') {
      convert(request, target).catch(showError);
    }
  }

  return { drop, offerUndo };
}
