import {
  checkExpense,
  EXPENSE_DEFAULTS,
  invalid,
  type ExpensePatch,
  type NewExpense,
} from '@vanclerk/core';
import { wasDeleted } from '../../records/changeLog';
import type { MemberContext } from '../../records/context';
import { getReferenced } from '../../records/visibility';
import { deleteAttachments, setReceipt } from '../attachments/actions';
import { attachments } from '../attachments/model';
import { confirmDraft } from '../drafts/confirm';
import { getJobToAddTo } from '../jobs/access';
import { jobs } from '../jobs/model';
import { expenses, type ExpenseRow } from './model';

/** A job that was deleted while the device was offline doesn't cost the member their expense. */
async function jobStillExists(context: MemberContext, jobId: string, field: string) {
  return (
    !(await wasDeleted(context, jobs, jobId)) && Boolean(await getJobToAddTo(context, jobId, field))
  );
}

async function withExistingJobs<Input extends ExpensePatch>(context: MemberContext, input: Input) {
  const checked = { ...input };
  if (input.jobId && !(await jobStillExists(context, input.jobId, 'jobId'))) {
    Object.assign(checked, { jobId: null, billing: 'cost' });
  }
  for (const [index, split] of input.splits?.entries() ?? []) {
    if (!(await jobStillExists(context, split.jobId, `splits.${index}.jobId`))) {
      checked.splits = checked.splits?.filter(other => other !== split);
    }
  }
  return checked;
}

async function attachReceipt(
  context: MemberContext,
  expense: ExpenseRow,
  attachmentId?: string | null,
) {
  if (attachmentId === undefined || attachmentId === expense.attachmentId) {
    return expense;
  }
  if (attachmentId) {
    const receipt = await getReferenced(context, attachments, attachmentId, 'attachmentId');
    if (receipt.expenseId) {
      throw invalid('attachmentId', 'attachments.alreadyAReceipt');
    }
  }
  return setReceipt(context, expense, attachmentId);
}

async function insertExpense(
  context: MemberContext,
  { attachmentId, ...input }: Omit<NewExpense, 'draftId'> & Partial<ExpenseRow>,
) {
  checkExpense(input);
  const expense = await context.store.create(expenses, {
    ...EXPENSE_DEFAULTS,
    createdBy: context.member.id,
    ...(await withExistingJobs(context, input)),
  });
  return attachReceipt(context, expense, attachmentId);
}

export function createExpense(context: MemberContext, { draftId, ...input }: NewExpense) {
  if (!draftId) {
    return insertExpense(context, input);
  }
  return confirmDraft(context, draftId, expenses, draft =>
    insertExpense(context, {
      docType: draft.docType === 'supplier_invoice' ? 'supplier_invoice' : 'receipt',
      ...input,
      draftId,
      attachmentId: draft.sourceAttachmentId,
      // The expense belongs to whoever captured it, whoever confirms.
      createdBy: draft.createdBy,
      confirmedBy: context.member.id,
    }),
  );
}

export async function updateExpense(
  context: MemberContext,
  expense: ExpenseRow,
  { attachmentId, ...patch }: ExpensePatch,
) {
  checkExpense({ ...expense, ...patch });
  const updated = await context.store.update(
    expenses,
    expense.id,
    await withExistingJobs(context, patch),
  );
  return attachReceipt(context, updated, attachmentId);
}

export async function deleteExpense(context: MemberContext, expense: ExpenseRow) {
  await deleteAttachments(context, { expenseId: expense.id });
  await context.store.remove(expenses, expense.id);
}
