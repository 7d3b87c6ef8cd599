import { fold, type DateRange } from '@vanclerk/core';
import { literal, Op, where } from 'sequelize';
import type { Store, Where } from '../../database/store';
import { openBusiness, type BusinessContext } from '../../records/context';
import { enqueue, type Task } from '../../services/tasks';
import { readDocument } from '../attachments/readDocument';
import { drafts } from '../drafts/model';
import { expenses, namingJob, type ExpenseRow } from './model';

// These columns aren't in the model, so that lists and the feed never load them.
const ALL_WORDS = literal(`(words || ' ' || receipt_words)`);
const RECEIPT_UNREAD = literal('attachment_id IS DISTINCT FROM receipt_words_of');

/** The expenses that have every word of the search, among their own words or on their receipt. */
export const matchingSearch = (search: string): Where<ExpenseRow> => ({
  [Op.and]: (fold(search).match(/\S+/g) ?? []).map(word =>
    where(ALL_WORDS, { [Op.like]: `%${word.replace(/[\\%_]/g, '\\$&')}%` }),
  ),
});

type Filter = DateRange & { search?: string; category?: string; jobId?: string };

export const matchingFilter = ({
  search,
  from,
  to,
  category,
  jobId,
}: Filter): Where<ExpenseRow> => ({
  [Op.and]: [
    search ? matchingSearch(search) : {},
    from ? { date: { [Op.gte]: from } } : {},
    to ? { date: { [Op.lte]: to } } : {},
    category ? { category } : {},
    jobId ? namingJob(jobId) : {},
  ],
});

export const keepReceiptWords = (
  store: Pick<Store, 'query'>,
  { id, businessId, attachmentId }: Pick<ExpenseRow, 'id' | 'businessId' | 'attachmentId'>,
  text: string,
) =>
  store.query(
    `UPDATE expenses SET receipt_words = $words, receipt_words_of = $attachmentId
     WHERE business_id = $businessId AND id = $id`,
    { id, businessId, attachmentId, words: fold(text).replaceAll('\0', '') },
  );

/** Makes a saved expense searchable. A receipt that came as a draft has been read already. */
export async function keepWords({ store }: BusinessContext, expense: ExpenseRow) {
  const { id, vendor, number, notes, lines, draftId, attachmentId } = expense;
  const words = [vendor, number, notes, ...lines.flatMap(line => [line.sku, line.description])];
  await store.query(
    'UPDATE expenses SET words = $words WHERE business_id = $businessId AND id = $id',
    { id, words: fold(words.join(' ')) },
  );
  const draft = draftId ? await store.findOne(drafts, { id: draftId }) : undefined;
  if (draft?.text && draft.sourceAttachmentId === attachmentId) {
    await keepReceiptWords(store, expense, draft.text);
  }
  return expense;
}

const textOfReceipt = async (context: BusinessContext, { attachmentId, docType }: ExpenseRow) =>
  attachmentId ? (await readDocument(context, attachmentId, docType)).text : '';

/** Reads the receipts that were added by hand, one at a time and only while no draft waits. */
export const readReceiptWords: Task<object> = {
  name: 'read_receipt_words',
  schedule: '* * * * *',
  isHeavy: true,
  maxAttempts: 1,
  async run(services) {
    const { database } = services;
    const expense = await database.findOne(expenses, RECEIPT_UNREAD);
    if (!expense || (await database.count(drafts, { status: 'processing' }))) {
      return;
    }
    // Marked first, so that a file that can't be read doesn't hold the others up for ever.
    await keepReceiptWords(database, expense, '');
    const context = await openBusiness(services, expense.businessId);
    const text = await textOfReceipt(context, expense).catch(() => '');
    await keepReceiptWords(database, expense, text);
    await enqueue(database, readReceiptWords, {}, { key: readReceiptWords.name });
  },
};
