import { noLaterThan, type NewJobNote } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { getJobToAddTo } from './access';
import { jobNotes } from './model';

export async function createJobNote(context: MemberContext, note: NewJobNote) {
  const { store, member, now } = context;
  await getJobToAddTo(context, note.jobId);
  const createdAt = noLaterThan(now, note.createdAt);
  return store.create(jobNotes, { ...note, createdBy: member.id, createdAt });
}
