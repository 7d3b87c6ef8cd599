import {
  checkExpense,
  checkExpenseChange,
  checkExpenseRemoval,
  EXPENSE_DEFAULTS,
  fitTaxes,
  historyAfter,
  invalid,
  isOwedToMember,
  jobIdsOf,
  knownCategory,
  Refusal,
  signedAmountOf,
  sumOf,
  sumOfTaxes,
  withoutJobShare,
  type ExpensePatch,
  type NewExpense,
  type Repayment,
  type SharedExpense,
} from '@vanclerk/core';
import { wasDeleted } from '../../records/changeLog';
import type { MemberContext } from '../../records/context';
import { deleteAttachments, getUnclaimedAttachment, setReceipt } from '../attachments/actions';
import { bookDraft, learnFromCorrection } from '../drafts/booking';
import { getJobToAddTo } from '../jobs/access';
import { jobs } from '../jobs/model';
import type { MemberRow } from '../members/model';
import { updatePartsFrom } from '../parts/purchases';
import { expenses, type ExpenseRow } from './model';
import { keepWords } from './search';

/**
 * Checks the jobs that the member has named. One that the expense had before stays, since the office
 * may have chosen it. One that was deleted while the device was offline doesn't cost the expense.
 */
async function checkedJobs(context: MemberContext, expense: SharedExpense, before: string[] = []) {
  const named = [
    { jobId: expense.jobId, field: 'jobId' },
    ...expense.splits.map(({ jobId }, index) => ({ jobId, field: `splits.${index}.jobId` })),
  ];
  let checked = expense;
  for (const { jobId, field } of named) {
    if (!jobId || before.includes(jobId)) {
      continue;
    }
    if (await wasDeleted(context, jobs, jobId)) {
      checked = { ...checked, ...withoutJobShare(checked, jobId) };
    } else {
      await getJobToAddTo(context, jobId, field);
    }
  }
  const { jobId, billing, splits } = checked;
  return { jobId, billing: jobId ? billing : 'cost', splits };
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
    await getUnclaimedAttachment(context, attachmentId, 'attachmentId');
  }
  return setReceipt(context, expense, attachmentId);
}

export async function insertExpense(
  context: MemberContext,
  { attachmentId, updatePartIds = [], ...input }: Omit<NewExpense, 'draftId'> & Partial<ExpenseRow>,
) {
  const values = {
    ...EXPENSE_DEFAULTS,
    createdBy: context.member.id,
    taxMinor: input.taxes?.length ? sumOfTaxes(input.taxes) : null,
    ...input,
  };
  checkExpense(values);
  const expense = await context.store.create(expenses, {
    ...values,
    category: knownCategory(context.business, values.category),
    ...(await checkedJobs(context, values)),
  });
  if (updatePartIds.length > 0) {
    await updatePartsFrom(context, expense, updatePartIds);
  }
  return keepWords(context, await attachReceipt(context, expense, attachmentId));
}

export function createExpense(context: MemberContext, { draftId, ...input }: NewExpense) {
  if (!draftId) {
    return insertExpense(context, input);
  }
  return bookDraft(context, { ...input, draftId }, draft =>
    insertExpense(context, {
      docType: draft.docType === 'supplier_invoice' ? 'supplier_invoice' : 'receipt',
      taxes: fitTaxes({ taxMinor: null, ...input, taxes: draft.fields.taxes }),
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
  const { store, business, member, now } = context;
  const changes = { taxes: fitTaxes({ ...expense, ...patch }), ...patch };
  if (patch.category) {
    changes.category = knownCategory(business, patch.category);
  }
  checkExpenseChange(expense, changes);
  Object.assign(changes, await checkedJobs(context, { ...expense, ...changes }, jobIdsOf(expense)));
  const history = historyAfter(expense, changes, { memberId: member.id, at: now });
  const updated = await store.update(expenses, expense.id, { ...changes, history });
  await learnFromCorrection(context, expense, updated);
  return keepWords(context, await attachReceipt(context, updated, attachmentId));
}

/** Marks what the member is owed for these expenses as repaid: all of them, or none. */
export async function repayMember(
  context: MemberContext,
  member: MemberRow,
  { expenseIds, totalMinor }: Repayment,
) {
  const { store, now } = context;
  const named = await store.findAll(expenses, { where: { id: expenseIds, createdBy: member.id } });
  if (named.length < new Set(expenseIds).size) {
    throw invalid('expenseIds', 'validation.unknownRecord');
  }
  const owedMinor = sumOf(named, signedAmountOf);
  if (!named.every(isOwedToMember) || owedMinor !== (totalMinor ?? owedMinor)) {
    throw new Refusal('conflict', 'errors.changedMeanwhile');
  }
  const patch = { repaidAt: now };
  for (const expense of named) {
    const history = historyAfter(expense, patch, { memberId: context.member.id, at: now });
    await store.update(expenses, expense.id, { ...patch, history });
  }
  return member;
}

export async function deleteExpense(context: MemberContext, expense: ExpenseRow) {
  checkExpenseRemoval(expense);
  await deleteAttachments(context, { expenseId: expense.id });
  await context.store.remove(expenses, expense.id);
}
