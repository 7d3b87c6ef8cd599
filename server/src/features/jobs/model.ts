import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';

/** Written with `@>`, since `= ANY` can't use the index. */
const IS_ASSIGNED = 'jobs.assignee_ids @> ARRAY[ :memberId ]::uuid[]';

/** SQL: the member is assigned to a job whose column holds that value. */
export const hasOwnJob = (jobColumn: string, value: string) =>
  `EXISTS (SELECT 1 FROM jobs WHERE jobs.${jobColumn} = ${value} AND ${IS_ASSIGNED})`;

export interface JobRow extends Stored<'jobs'> {
  /** They may still add the notes, parts and files that they made offline. */
  formerAssigneeIds: string[];
}

export const jobs: Resource<JobRow> = {
  name: 'jobs',
  collection: 'jobs',
  columns: {
    ...authoredColumns,
    number: column.text,
    clientId: column.id,
    siteId: column.id,
    requestId: column.id,
    quoteId: column.id,
    title: column.text,
    assigneeIds: column.ids,
    formerAssigneeIds: column.ids,
    start: column.instant,
    end: column.instant,
    preferredDate: column.date,
    plannedMinutes: column.integer,
    status: column.text,
    notes: column.text,
    orderReference: column.text,
    completedAt: column.instant,
    isInvoiced: column.flag,
  },
  own: () => IS_ASSIGNED,
};

export type JobLineRow = Stored<'jobLines'>;

export const jobLines: Resource<JobLineRow> = {
  name: 'job_lines',
  collection: 'jobLines',
  columns: {
    ...authoredColumns,
    jobId: column.id,
    kind: column.text,
    partId: column.id,
    description: column.text,
    qty: column.decimal,
    unitPriceMinor: column.integer,
    unitCostMinor: column.integer,
    billing: column.text,
  },
  own: () => hasOwnJob('id', 'job_lines.job_id'),
};

export type JobNoteRow = Stored<'jobNotes'>;

export const jobNotes: Resource<JobNoteRow> = {
  name: 'job_notes',
  collection: 'jobNotes',
  columns: {
    ...authoredColumns,
    jobId: column.id,
    text: column.text,
  },
  own: () => hasOwnJob('id', 'job_notes.job_id'),
};
