import { invalid } from '@vanclerk/core';
import type { BusinessContext } from '../../records/context';
import { attachments } from '../attachments/model';
import { clients, sites } from '../clients/model';
import { members } from '../members/model';
import { jobLines, jobNotes } from './model';

export async function checkAssignable({ store }: BusinessContext, ids: string[]): Promise<void> {
  if (ids.length > 0 && (await store.count(members, { id: ids, active: true })) < ids.length) {
    throw invalid('assigneeIds', 'jobs.rules.notOnTeam');
  }
}

/** A technician sees a client and its sites for as long as one of its jobs is theirs. */
export async function stampClients({ store }: BusinessContext, ...clientIds: string[]) {
  store.stamp(
    clients,
    clientIds.map(id => ({ id })),
  );
  store.stamp(sites, await store.findAll(sites, { where: { clientId: clientIds } }));
}

/** What belongs to a job reaches its new team's devices, and leaves the old team's. */
export async function stampJobContents({ store }: BusinessContext, jobId: string) {
  store.stamp(jobLines, await store.findAll(jobLines, { where: { jobId } }));
  store.stamp(jobNotes, await store.findAll(jobNotes, { where: { jobId } }));
  store.stamp(attachments, await store.findAll(attachments, { where: { jobId } }));
}
