import { UnreadableDocument } from '@vanclerk/assistant/documents';
import { doubtsOf, readingSchema, shift, type ReadingFailure } from '@vanclerk/core';
import { Op } from 'sequelize';
import { openBusiness, type BusinessContext } from '../../records/context';
import { writeAsServer } from '../../records/write';
import type { Task } from '../../services/tasks';
import { readDocument } from '../attachments/readDocument';
import { suggestJob } from './jobSuggestion';
import { drafts, type DraftRow } from './model';
import { recallVendor } from './vendorMemory';

/** Longer than the reader gives any document. */
const READING_MINUTES = 5;

const failed = (failure: ReadingFailure): Partial<DraftRow> => ({ status: 'failed', failure });

async function outcomeOf(context: BusinessContext, draft: DraftRow): Promise<Partial<DraftRow>> {
  try {
    const read = await readDocument(context, draft.sourceAttachmentId, draft.docType);
    // No negative amount and no impossible date gets into a draft, whatever the reader says.
    const asRead = readingSchema.parse(read);
    const reading = await recallVendor(context, asRead);
    const { jobId, jobReason } = await suggestJob(context, draft, reading);
    return {
      ...reading,
      fields: { ...reading.fields, jobId },
      jobReason,
      vendorAsRead: asRead.fields.vendor,
      doubts: doubtsOf(reading),
      status: 'ready',
    };
  } catch (error) {
    if (error instanceof UnreadableDocument) {
      return failed(error.reason);
    }
    context.services.log.error({ draftId: draft.id }, `A reading failed: ${String(error)}`);
    return failed('reader_error');
  }
}

export const readDraft: Task<{ businessId: string; draftId: string }> = {
  name: 'read_draft',
  isHeavy: true,
  maxAttempts: 5,
  async run(services, { businessId, draftId }) {
    const context = await openBusiness(services, businessId);
    const waiting = { id: draftId, status: 'processing' };
    const readingDeadline = shift(context.now, READING_MINUTES, 'minute');
    const [draft] = await context.store.updateWhere(drafts, waiting, { readingDeadline });
    if (!draft) {
      return;
    }
    const outcome = await outcomeOf(context, draft);
    // Meanwhile the draft may have been entered by hand, discarded, or given another type.
    await writeAsServer(services, businessId, ({ store }) =>
      store.updateWhere(drafts, { ...waiting, docType: draft.docType }, outcome),
    );
  },
};

/** For a reading that hangs, or whose task has used up its tries. */
export const failLostReadings: Task<unknown> = {
  name: 'fail_lost_readings',
  schedule: '* * * * *',
  async run(services) {
    const overdue = { status: 'processing', readingDeadline: { [Op.lt]: services.clock() } };
    const lost = await services.database.findAll(drafts, { where: overdue });
    for (const businessId of new Set(lost.map(draft => draft.businessId))) {
      await writeAsServer(services, businessId, ({ store }) =>
        store.updateWhere(drafts, overdue, failed('timed_out')),
      );
    }
  },
};
