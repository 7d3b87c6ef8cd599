import { isUnderWay, type Mailing } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useQueue } from '../../../services/workspace';
import { Notice } from '../../../shared/components';
import { useDayWords } from '../../../shared/hooks/useDayWords';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useNow } from '../../../shared/hooks/useNow';

interface MailingNoticeProps {
  recordId: string;
  mailing: Mailing;
  onRetry(): void;
}

/** How far the latest email of a quote or an invoice has come. */
export function MailingNotice({ recordId, mailing, onRetry }: MailingNoticeProps) {
  const { t } = useTranslation();
  const { time } = useFormat();
  const { shortDayOf } = useDayWords();
  const isOnline = useIsOnline();
  const now = new Date(useNow(30_000)).toISOString();
  const onDevice = useQueue(entries =>
    entries.find(({ path }) => path.endsWith(`${recordId}/email`)),
  );
  const { to, state, at } = mailing;

  if (onDevice?.refusal) {
    return (
      <Notice tone="red" title={t('delivery.state.notSent')} message={onDevice.refusal.message} />
    );
  }
  if (state === 'sent') {
    const when = `${shortDayOf(at)}, ${time(at)}`;
    return <Notice tone="green" title={t('delivery.state.sent', { to })} message={when} />;
  }
  if (onDevice?.state === 'waiting' && !isOnline) {
    return (
      <Notice tone="amber" icon="time-outline" message={t('delivery.state.waiting', { to })} />
    );
  }
  if (onDevice || isUnderWay(mailing, now)) {
    return <Notice icon="paper-plane-outline" message={t('delivery.state.queued', { to })} />;
  }
  return (
    <Notice
      tone="red"
      title={t('delivery.state.notSent')}
      message={t(`delivery.state.${state === 'queued' ? 'failed' : state}`, { to })}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
