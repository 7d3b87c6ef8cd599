import { createShelf, examplesFor, type Known } from '@vanclerk/assistant/chat';
import { awaitsPayment, INVOICE_STATUSES, isOpenJob, JOB_STATUSES } from '@vanclerk/core';
import { Op } from 'sequelize';
import type { MemberContext } from '../../records/context';
import type { Owned } from '../../records/resource';
import { getReferenced, listVisible, present } from '../../records/visibility';
import { clients } from '../clients/model';
import { invoices } from '../invoices/model';
import { jobs } from '../jobs/model';
import { parts } from '../parts/model';
import { RESOURCES } from '../sync/resources';

const OPEN = JOB_STATUSES.filter(status => isOpenJob({ status }));
const UNPAID = INVOICE_STATUSES.filter(status => awaitsPayment({ status }));

/** From the few records that examples name, since a large business's world takes seconds to build. */
export async function findExamples(context: MemberContext, jobId?: string): Promise<string[]> {
  const { member, now } = context;
  const [someJobs, unpaid, stocked] = await Promise.all([
    jobId
      ? getReferenced(context, jobs, jobId, 'jobId').then(job => [job])
      : listVisible(context, jobs, {
          // `completedAt` is indexed, which spares reading years of finished jobs.
          where: { completedAt: null, status: OPEN, end: { [Op.gt]: now } },
          order: ['start'],
          limit: 1,
        }),
    listVisible(context, invoices, { where: { status: UNPAID }, order: ['createdAt'], limit: 1 }),
    listVisible(context, parts, {
      where: { stockQty: { [Op.ne]: null } },
      order: ['createdAt'],
      limit: 1,
    }),
  ]);
  const theirClients = await listVisible(context, clients, {
    where: { id: [...someJobs, ...unpaid].map(({ clientId }) => clientId) },
  });
  function shelfOf<Name extends keyof Known>(name: Name, rows: Owned[]) {
    const shelf = createShelf(name);
    shelf.put(present(context, RESOURCES[name], rows) as Known[Name][]);
    return shelf;
  }
  const world = {
    jobs: shelfOf('jobs', someJobs),
    invoices: shelfOf('invoices', unpaid),
    parts: shelfOf('parts', stocked),
    clients: shelfOf('clients', theirClients),
  };
  return examplesFor({ member, now, jobId, world });
}
