import {
  changeOfJob,
  defaultAssigneeIds,
  effectsOnJob,
  JOB_DEFAULTS,
  newJobNoteSchema,
  validate,
  type Job,
  type JobPatch,
  type JobStatus,
  type NewJob,
} from '@vanclerk/core';
import {
  changing,
  confirmingDraft,
  useCollection,
  useMember,
  useWrites,
} from '../../../services/workspace';
import { usePlace } from '../../clients';
import { useJobLineWrites } from './useJobLineWrites';

/** What a new job does to whatever it was made from. */
const conversionsOf = ({ requestId, quoteId, draftId }: NewJob) => [
  ...(requestId ? [changing('requests', requestId, { status: 'converted' })] : []),
  ...(quoteId ? [changing('quotes', quoteId, { status: 'accepted' })] : []),
  ...confirmingDraft(draftId),
];

/** Every change to a job, its parts used and its notes. Each is checked first, and works offline. */
export function useJobWrites() {
  const writes = useWrites();
  const { role } = useMember();
  const members = useCollection('members');
  const place = usePlace();
  const actor = () => ({ role, now: new Date().toISOString() });

  async function update(job: Job, patch: JobPatch) {
    const { body, also } = place.preview(patch);
    const preview = effectsOnJob(job, patch, actor());
    // Dated here, since the server may hear of it days later.
    const completedAt = preview.completedAt ?? undefined;
    return writes.update('jobs', job, { ...body, completedAt }, { preview, also });
  }

  return {
    ...useJobLineWrites(),

    /** A new client or site comes with its id, as `PlaceFields` gives it. */
    async create(input: NewJob) {
      const placed = place.preview(input);
      const values = changeOfJob(JOB_DEFAULTS, placed.values, actor());
      const assigneeIds = input.assigneeIds ?? defaultAssigneeIds(members.all);
      return writes.create('jobs', placed.body, {
        preview: { ...JOB_DEFAULTS, title: '', ...values, assigneeIds },
        also: [...placed.also, ...conversionsOf(input)],
      });
    },
    update,
    setStatus: (job: Job, status: JobStatus) => update(job, { status }),
    /** Back to the schedule's tray, with its team. */
    unbook: (job: Job) => update(job, { start: null, end: null }),

    remove: (job: Job) => writes.remove('jobs', job),

    async addNote(jobId: string, text: string) {
      const note = validate(newJobNoteSchema, { jobId, text, createdAt: new Date().toISOString() });
      return writes.create('jobNotes', note, { preview: note });
    },
  };
}
