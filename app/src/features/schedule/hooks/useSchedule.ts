import {
  addDays,
  findOverlaps,
  instantsOfPeriod,
  startOfWeek,
  type CalendarDate,
} from '@vanclerk/core';
import { useMemo } from 'react';
import { useBusiness, useCan, useCollection, useMember } from '../../../services/workspace';
import { jobsDuring } from '../../jobs';
import { useTeam } from '../../team';
import type { BoardLayout, Workload } from '../layout/board';

/** Who does what on a day or in its week, and who is booked twice. */
export function useSchedule(date: CalendarDate, view: BoardLayout['view']) {
  const { timeZone } = useBusiness();
  const { id: ownId } = useMember();
  const mayPlan = useCan('jobs.write');
  const { active } = useTeam();
  const all = useCollection('jobs');

  return useMemo(() => {
    const from = view === 'day' ? date : startOfWeek(date);
    const period = instantsOfPeriod({ from, to: addDays(from, view === 'day' ? 0 : 6) }, timeZone);
    const jobs = jobsDuring(all, period);

    const technicians = active.filter(member => member.role === 'technician');
    // Where nobody has that role, the owners do the work themselves.
    const regulars = (technicians.length > 0 ? technicians : active).map(({ id }) => id);
    const memberIds = mayPlan
      ? new Set([...regulars, ...jobs.flatMap(job => job.assigneeIds)])
      : [ownId];
    const workloads: Workload[] = [...memberIds].map(memberId => ({
      memberId,
      jobs: jobs.filter(job => job.assigneeIds.includes(memberId)),
    }));
    const unassigned = jobs.filter(job => job.assigneeIds.length === 0);

    return {
      date,
      view,
      period,
      mayPlan,
      workloads:
        unassigned.length > 0 ? [{ memberId: null, jobs: unassigned }, ...workloads] : workloads,
      overlaps: findOverlaps(jobs).filter(({ memberId }) => mayPlan || memberId === ownId),
    };
  }, [all, active, date, view, timeZone, mayPlan, ownId]);
}

export type Schedule = ReturnType<typeof useSchedule>;
