import { isBooked, isOpenJob, sortBy, toWallClock, visitFrom, type Job } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  FieldRow,
  MultiSelectField,
  Segmented,
  SelectField,
  Text,
  TimeField,
  type FieldProps,
} from '../../../shared/components';
import type { Form } from '../../../shared/forms';
import { useFormat } from '../../../shared/hooks/useFormat';
import { instantOf, type JobValues, type Moment } from '../hooks/useJobForm';
import { useTeamOptions } from '../hooks/useTeamOptions';
import { OverlapWarning } from './OverlapWarning';

const TIMINGS = ['booked', 'now', 'later'] as const;
const USUAL_MINUTES = [30, 60, 90, 120, 180, 240, 360, 480];

type MomentFieldsProps = Omit<FieldProps<Moment>, 'label'> & {
  edge: 'start' | 'end';
  value: Moment;
};

function MomentFields({ edge, value, onChange, ...field }: MomentFieldsProps) {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <DateField
        label={t(`jobs.fields.${edge}Date`)}
        value={value.date}
        onChange={date => onChange({ ...value, date })}
      />
      <TimeField
        {...field}
        label={t(`jobs.fields.${edge}Time`)}
        value={value.time}
        onChange={time => onChange({ ...value, time })}
      />
    </FieldRow>
  );
}

/** When a job happens and who goes, with a warning if one of them is booked elsewhere then. */
export function BookingFields({ form, job }: { form: Form<JobValues>; job: Job | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = format;
  const { timing, assigneeIds, plannedMinutes } = form.values;
  const start = instantOf(form.values.start, timeZone);
  const end = instantOf(form.values.end, timeZone);
  const unbooked = { start: null, end: null, plannedMinutes };

  /** The end moves with the start. */
  function moveStart(moment: Moment) {
    const moved = instantOf(moment, timeZone);
    form.set('start', moment);
    if (moved) {
      const length = start && end && start < end ? { start, end, plannedMinutes } : unbooked;
      form.set('end', toWallClock(visitFrom(moved, length).end, timeZone));
    }
  }

  const isOpen = !job || isOpenJob(job);
  // A finished job keeps its time, or can do without if it never had one.
  const offered = { booked: true, now: isOpen, later: isOpen || !isBooked(job) };
  const timings = TIMINGS.filter(value => offered[value]);
  const minuteChoices = new Set(
    plannedMinutes ? [...USUAL_MINUTES, plannedMinutes] : USUAL_MINUTES,
  );
  const lengths = sortBy([...minuteChoices], Number).map(value => ({
    value,
    label: t('jobs.parts.hours', { hours: format.hours(value) }),
  }));
  const visit = {
    booked: { start, end },
    now: visitFrom(new Date().toISOString(), unbooked),
    later: unbooked,
  }[timing];
  const team = useTeamOptions(job, visit);

  return (
    <>
      {timings.length > 1 && (
        <Segmented
          label={t('jobs.fields.when')}
          options={timings.map(value => ({ value, label: t(`jobs.form.timing.${value}`) }))}
          value={timing}
          onChange={value => form.set('timing', value)}
        />
      )}
      {timing === 'booked' ? (
        <>
          <MomentFields {...form.field('start')} edge="start" onChange={moveStart} />
          <MomentFields {...form.field('end')} edge="end" />
        </>
      ) : (
        <>
          <Text variant="small" tone="muted">
            {t(`jobs.form.timingHint.${timing}`)}
          </Text>
          <FieldRow>
            {timing === 'later' && (
              <DateField
                {...form.field('preferredDate')}
                clearable
                placeholder={t('jobs.form.anyDay')}
                label={t('jobs.fields.preferredDate')}
              />
            )}
            <SelectField
              {...form.field('plannedMinutes')}
              label={t('jobs.fields.plannedLength')}
              noneLabel={t('jobs.form.unknownLength')}
              options={lengths}
            />
          </FieldRow>
        </>
      )}
      <MultiSelectField
        {...form.field('assigneeIds')}
        label={t('jobs.fields.team')}
        placeholder={t('jobs.unassigned')}
        options={team}
      />
      <OverlapWarning
        job={{ ...visit, id: job?.id ?? '', status: job?.status ?? 'scheduled', assigneeIds }}
        advice={t('jobs.form.savesAnyway')}
        isSaving={form.busy}
      />
    </>
  );
}
