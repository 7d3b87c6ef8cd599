import type { Job } from '@vanclerk/core';
import { useCollection } from '../../../services/workspace';
import { ActionMenu } from '../../../shared/components';
import type { JobActions } from '../hooks/useJobActions';

export function JobMenu({ job, actions: { menu, deletion } }: { job: Job; actions: JobActions }) {
  // A void invoice holds its job too.
  const hasInvoices = useCollection('invoices').where('jobId', job.id).length > 0;
  return <ActionMenu title={job.title} actions={[...menu, !hasInvoices && deletion]} />;
}
