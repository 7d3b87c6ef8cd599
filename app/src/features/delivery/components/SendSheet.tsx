import { LANGUAGE_NAMES } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useBusiness, useIsOnline } from '../../../services/workspace';
import {
  Checkbox,
  ChoiceTiles,
  IconTile,
  ListRow,
  Notice,
  Sheet,
  Text,
  TextField,
} from '../../../shared/components';
import { FormFooter, useAskToLeave } from '../../../shared/forms';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useSendForm, type Sending, type Way } from '../hooks/useSendForm';
import { collectionOf, HANDOVER } from '../sendable';

const WAYS = [
  { way: 'email', icon: 'mail-outline' },
  HANDOVER,
  { way: 'mark', icon: 'checkmark-done-outline' },
] as const;

interface SendSheetProps extends Sending {
  title: string;
  subtitle: string;
  onClose(): void;
}

/** The three ways in which a quote or an invoice reaches the client. */
export function SendSheet({ title, subtitle, onClose, ...sending }: SendSheetProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { locale } = useBusiness();
  const isOnline = useIsOnline();
  const { form, way, setWay, client, lacksAddress, pdf } = useSendForm(sending, onClose);
  const askToLeave = useAskToLeave(form);

  const { record } = sending;
  const isDraft = record.status === 'draft';
  const needsPdf = way === HANDOVER.way;
  const aboutPdf = [
    record.number ?? t('common.numberPending'),
    money(record.totalMinor),
    LANGUAGE_NAMES[client?.language ?? locale],
  ];

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={() => askToLeave(onClose)}
      footer={
        <FormFooter
          form={form}
          label={t(`delivery.actions.${way}`)}
          disabled={needsPdf && !isOnline}
        />
      }
    >
      <ListRow
        leading={<IconTile icon="document-text-outline" tone="brand" />}
        title={pdf.preview.label}
        subtitle={aboutPdf.join(' · ')}
        disabled={pdf.preview.disabled}
        onPress={pdf.preview.onPress}
      />
      <ChoiceTiles<Way>
        label={t('delivery.how')}
        options={WAYS.map(({ way: value, icon }) => ({
          value,
          icon,
          label: t(`delivery.ways.${value}`),
        }))}
        value={way}
        onChange={setWay}
      />
      {way === 'email' ? (
        <>
          <TextField
            {...form.field('to')}
            kind="email"
            label={t('delivery.fields.to')}
            onSubmit={form.submit}
          />
          {lacksAddress && (
            <Checkbox {...form.field('keepsAddress')} label={t('delivery.fields.keepsAddress')} />
          )}
          <TextField
            {...form.field('message')}
            kind="multiline"
            label={t('common.optional', { label: t('delivery.fields.message') })}
            hint={t('delivery.fields.messageHint')}
          />
        </>
      ) : (
        <Text tone="secondary">
          {t(`delivery.hints.${way}`)} {needsPdf && isDraft && t('delivery.hints.countsAsSent')}
        </Text>
      )}
      {isDraft && collectionOf(record) === 'invoices' && (
        <Notice tone="slate" icon="lock-closed-outline" message={t('delivery.hints.freezes')} />
      )}
      {!isOnline && way !== 'mark' && (
        <Notice
          tone="amber"
          icon="cloud-offline-outline"
          message={t(needsPdf ? 'delivery.offline.pdf' : 'delivery.offline.email')}
        />
      )}
    </Sheet>
  );
}
