import { concernsOf, joinFacts, PDF, type Draft } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection, useMember } from '../../../services/workspace';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useTeam } from '../../team';
import type { DraftState } from './useInbox';
import { useOutcome } from './useOutcome';

/** How the inbox describes a draft. */
export function useDraftWords(draft: Draft, state: DraftState) {
  const { t } = useTranslation();
  const format = useFormat();
  const member = useMember();
  const { firstNameOf } = useTeam();
  const outcome = useOutcome(draft);
  const source = useCollection('attachments').get(draft.sourceAttachmentId);
  const job = useCollection('jobs').get(draft.fields.jobId);
  const { fields, docType, duplicate, failure } = draft;
  const isWorkOrder = docType === 'work_order';
  const isPdf = source?.mime === PDF;
  const pageCount = source?.pages.length ?? 1;

  function noteOf() {
    const [concern] = concernsOf(draft, format.currency);
    if (state === 'duplicate' && duplicate) {
      return t(`drafts.duplicate.short.${duplicate.reason}`);
    }
    if (state === 'needs_look' && concern) {
      const values = { field: t(`drafts.fields.${concern.field}`), currency: fields.currency };
      return t(`drafts.concerns.${concern.kind}`, values);
    }
    return state === 'ready'
      ? t(draft.addsUp ? 'drafts.addsUp' : `drafts.outcome.${outcome}.becomes`)
      : '';
  }

  const type = t(`drafts.types.${docType}`);
  const name = firstNameOf(draft.createdBy);
  const unnamed =
    draft.createdBy === member.id
      ? type
      : t(isPdf ? 'drafts.pdfFrom' : 'drafts.photoFrom', { name });
  const title = (isWorkOrder ? fields.clientName : fields.vendor) || unnamed;
  const isRead = draft.status === 'ready';
  const details = [
    title !== type && type,
    !isRead && pageCount > 1 && t('drafts.pages', { count: pageCount }),
    isRead
      ? fields.date && format.date(fields.date, 'short')
      : format.dayOf(draft.createdAt, 'short'),
    draft.status === 'processing' && format.time(draft.createdAt),
    isWorkOrder ? fields.title : job?.number,
    failure && t(`drafts.failures.${failure}.title`),
  ];
  const amount = isWorkOrder ? null : fields.amountMinor;

  return {
    title,
    details: joinFacts(details),
    amount: amount
      ? format.money(fields.isRefund ? -amount : amount, fields.currency ?? undefined)
      : undefined,
    note: noteOf(),
  };
}
