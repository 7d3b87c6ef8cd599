import { useNavigation } from '@react-navigation/native';
import {
  awaitsBooking,
  canMoveJob,
  changeOfJob,
  isBooked,
  isOpenJob,
  lacksTeam,
  nextJobStatus,
  suggestedStart,
  visitFrom,
  type Job,
  type JobStatus,
} from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useBusiness, useCan, useIsOnline, useMember } from '../../../services/workspace';
import { useConfirm, useToast, type MenuAction } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useTeam } from '../../team';
import { useJobWrites } from './useJobWrites';

const STEP_ICONS = {
  en_route: 'car-outline',
  in_progress: 'construct-outline',
  completed: 'checkmark',
} as const;

type Step = keyof typeof STEP_ICONS;

/** What this member can do with the job now: the one next step, and the rest for its menu. */
export function useJobActions(job: Job) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const writes = useJobWrites();
  const { id: memberId, role } = useMember();
  const { isActive } = useTeam();
  const { timeZone } = useBusiness();
  const isOffice = useCan('jobs.write');
  const mayReopen = useCan('jobs.reopen');
  const isOnline = useIsOnline();
  const { run, busy } = useAction((act: () => Promise<unknown>) => act());

  const mayMove = (status: JobStatus) => canMoveJob(job, status, role);
  const ask = (about: 'complete' | 'cancel' | 'delete') =>
    confirm({
      title: t(`jobs.ask.${about}.title`),
      message: t(`jobs.ask.${about}.message`),
      confirmLabel: t(`jobs.ask.${about}.yes`),
      cancelLabel: t(about === 'complete' ? 'jobs.ask.notYet' : 'jobs.ask.keep'),
      destructive: about !== 'complete',
    });

  const stepTo = (step: Step): MenuAction => ({
    icon: STEP_ICONS[step],
    label: t(`jobs.step.${step}`),
    onPress: () =>
      run(async () => {
        // Those who can't take it back are asked first.
        if (step !== 'completed' || mayReopen || (await ask('complete'))) {
          await writes.setStatus(job, step);
        }
      }),
  });

  const startNow = () =>
    writes.update(job, { ...visitFrom(new Date().toISOString(), job), status: 'in_progress' });

  async function unbook() {
    await writes.unbook(job);
    const actor = { role, now: new Date().toISOString() };
    const unbooked = { ...job, ...changeOfJob(job, { start: null, end: null }, actor) };
    const undo = () => run(() => writes.update(unbooked, { start: job.start, end: job.end }));
    toast(t('jobs.done.unbooked'), { action: { label: t('common.undo'), onPress: undo } });
  }

  async function cancel() {
    if (await ask('cancel')) {
      await writes.setStatus(job, 'cancelled');
    }
  }

  async function remove() {
    if (await ask('delete')) {
      await writes.remove(job);
      toast(t('jobs.done.deleted'));
      navigation.goBack();
    }
  }

  const edit = () => navigation.navigate('JobForm', { id: job.id });
  const book = () =>
    navigation.navigate('JobForm', {
      id: job.id,
      start: suggestedStart(job, new Date(), timeZone),
    });
  const needsTime = isOffice && awaitsBooking(job);
  // "On my way" is for those who go. The office has it in the menu, out of reach of a stray tap.
  const plansOnly =
    needsTime || (isOffice && job.status === 'scheduled' && !job.assigneeIds.includes(memberId));
  const nextStep = plansOnly ? null : nextJobStatus(job);
  const steps: Step[] = needsTime ? ['completed'] : ['en_route', 'in_progress', 'completed'];
  const skips = steps.filter(step => isOpenJob(job) && mayMove(step) && step !== nextStep);

  const plan: MenuAction = needsTime
    ? { icon: 'calendar-outline', label: t('jobs.actions.schedule'), onPress: book }
    : {
        icon: 'person-add-outline',
        label: t(lacksTeam(job, isActive) ? 'jobs.actions.assign' : 'schedule.reassign'),
        onPress: edit,
      };
  const next = plansOnly ? plan : nextStep && stepTo(nextStep);
  const menu: (MenuAction | false)[] = [
    isOffice && { icon: 'create-outline', label: t('jobs.edit'), onPress: edit },
    needsTime && {
      icon: 'play-outline',
      label: t('jobs.actions.startNow'),
      onPress: () => run(startNow),
    },
    ...skips.map(stepTo),
    isOffice &&
      isOpenJob(job) &&
      isBooked(job) && {
        icon: 'repeat-outline',
        label: t('jobs.actions.anotherVisit'),
        subtitle: t('jobs.actions.anotherVisitHint'),
        onPress: () => run(unbook),
      },
    job.status === 'completed' &&
      mayReopen && {
        icon: 'arrow-undo-outline',
        label: t('jobs.actions.reopen'),
        onPress: () => run(() => writes.setStatus(job, 'in_progress')),
      },
    {
      icon: 'sparkles-outline',
      label: t('navigation.askAssistant'),
      disabled: !isOnline,
      onPress: () => navigation.navigate('Chat', { jobId: job.id }),
    },
    mayMove('cancelled') && {
      icon: 'close-circle-outline',
      label: t('jobs.ask.cancel.yes'),
      destructive: true,
      onPress: () => run(cancel),
    },
  ];
  const deletion: MenuAction | false = isOffice && {
    icon: 'trash-outline',
    label: t('jobs.ask.delete.yes'),
    destructive: true,
    onPress: () => run(remove),
  };

  return { next, menu, deletion, busy };
}

export type JobActions = ReturnType<typeof useJobActions>;
