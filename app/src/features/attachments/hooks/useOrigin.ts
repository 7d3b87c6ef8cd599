import { dateIn, PDF, type Attachment } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection, useToday } from '../../../services/workspace';
import { useFormat } from '../../../shared/hooks/useFormat';

/** "Photo by Marco Ruiz · Today 7:46 AM" */
export function useOrigin(attachment: Attachment | undefined): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const name = useCollection('members').get(attachment?.createdBy)?.name;
  if (!attachment) {
    return undefined;
  }
  const { mime, createdAt } = attachment;
  const day = dateIn(createdAt, format.timeZone);
  const when = `${day === today ? t('common.today') : format.date(day)} ${format.time(createdAt)}`;
  return t(`attachments.origin.${mime === PDF ? 'pdf' : 'photo'}`, { name, when });
}
