import {
  defaultAssigneeIds,
  field,
  fromWallClock,
  invalid,
  isBooked,
  JOB_DEFAULTS,
  jobFromSources,
  jobPatchSchema,
  minutesBetween,
  suggestedStart,
  toWallClock,
  validate,
  visitFrom,
  type CalendarDate,
  type Job,
} from '@vanclerk/core';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { useBusiness, useCollection } from '../../../services/workspace';
import { useAsOpened, useForm } from '../../../shared/forms';
import type { Routes } from '../../../shared/navigation';
import { usePlace, type PlaceValues } from '../../clients';
import { useJobWrites } from './useJobWrites';

/** A date and a time on the business's clock, either of which may still be missing. */
export interface Moment {
  date: CalendarDate | null;
  time: string | null;
}

export interface JobValues extends PlaceValues {
  title: string;
  notes: string;
  orderReference: string;
  assigneeIds: string[];
  timing: 'booked' | 'now' | 'later';
  start: Moment;
  end: Moment;
  preferredDate: CalendarDate | null;
  plannedMinutes: number | null;
}

export const instantOf = ({ date, time }: Moment, timeZone: string) =>
  date && time ? fromWallClock({ date, time }, timeZone) : null;

function timesOf(values: JobValues, job: Job | undefined, timeZone: string) {
  const { timing, preferredDate, plannedMinutes } = values;
  const unbooked = { start: null, end: null, preferredDate, plannedMinutes };
  if (timing !== 'booked') {
    return timing === 'later'
      ? unbooked
      : { ...visitFrom(new Date().toISOString(), unbooked), status: 'in_progress' };
  }
  // An untouched time keeps its seconds, so that it isn't sent as a change.
  const [start, end] = (['start', 'end'] as const).map(edge =>
    job?.[edge] && isEqual(values[edge], toWallClock(job[edge], timeZone))
      ? job[edge]
      : instantOf(values[edge], timeZone),
  );
  if (!start) {
    throw invalid('start', 'jobs.rules.needsStart');
  }
  return { start, end };
}

export function useJobForm(
  current: Job | undefined,
  params: Routes['JobForm'],
  onSaved: (id: string, wasMadeMeanwhile: boolean) => void,
) {
  const job = useAsOpened(current);
  const [id] = useState(() => job?.id ?? newId());
  const writes = useJobWrites();
  const place = usePlace();
  const { timeZone } = useBusiness();
  const members = useCollection('members');
  const quote = useCollection('quotes').get(params?.quoteId);
  const request = useCollection('requests').get(quote?.requestId ?? params?.requestId);

  const known = job ?? {
    ...JOB_DEFAULTS,
    ...jobFromSources(request, quote),
    assigneeIds: defaultAssigneeIds(members.all),
  };
  const { requestId, quoteId } = known;
  const start =
    known.start ??
    field.instant.safeParse(params?.start).data ??
    suggestedStart(known, new Date(), timeZone);
  const end = known.end ?? visitFrom(start, known).end;

  const initial: JobValues = {
    ...place.initial({ clientId: known.clientId ?? params?.clientId, siteId: known.siteId }),
    title: known.title ?? '',
    notes: known.notes,
    orderReference: known.orderReference ?? '',
    assigneeIds: known.assigneeIds,
    timing: job && !isBooked(job) && !params?.start ? 'later' : 'booked',
    start: toWallClock(start, timeZone),
    end: toWallClock(end, timeZone),
    preferredDate: known.preferredDate,
    plannedMinutes:
      job && isBooked(job) ? minutesBetween(job.start, job.end) : known.plannedMinutes,
  };

  const form = useForm({
    initial,
    check(values) {
      const { clientId, client, siteId, site, title, notes, orderReference, assigneeIds } = values;
      return validate(jobPatchSchema, {
        ...{ clientId, client, siteId, site, title, notes, orderReference, assigneeIds },
        ...timesOf(values, job, timeZone),
      });
    },
    save: input =>
      job ? writes.update(job, input) : writes.create({ ...input, id, requestId, quoteId }),
    onSaved: savedId => onSaved(savedId, savedId !== id),
  });
  return { form, quote, keepsClient: Boolean(requestId || quoteId || known.isInvoiced) };
}
