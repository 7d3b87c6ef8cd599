import { Op } from 'sequelize';
import type { Where } from '../../database/store';
import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';

export type ExpenseRow = Stored<'expenses'>;

export const expenses: Resource<ExpenseRow> = {
  name: 'expenses',
  collection: 'expenses',
  columns: {
    ...authoredColumns,
    vendor: column.text,
    date: column.date,
    amountMinor: column.integer,
    taxMinor: column.integer,
    taxes: column.json,
    isRefund: column.flag,
    category: column.text,
    docType: column.text,
    number: column.text,
    dueDate: column.date,
    isPaid: column.flag,
    paidBy: column.text,
    repaidAt: column.instant,
    originalAmountMinor: column.integer,
    originalCurrency: column.text,
    jobId: column.id,
    billing: column.text,
    splits: column.json,
    markup: column.decimal,
    billedJobIds: column.ids,
    lines: column.json,
    notes: column.text,
    attachmentId: column.id,
    draftId: column.id,
    confirmedBy: column.id,
    history: column.json,
  },
  own: () => 'created_by = :memberId',
};

/** The expenses that name this job, as their own or in a split. */
export const namingJob = (jobId: string) =>
  ({ [Op.or]: [{ jobId }, { splits: { [Op.contains]: [{ jobId }] } }] }) as Where<ExpenseRow>;
