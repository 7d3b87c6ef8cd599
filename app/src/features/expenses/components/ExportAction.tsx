import { monthOf, type DateRange } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCan, useIsOnline, useToday } from '../../../services/workspace';
import {
  Button,
  Footer,
  HeaderAction,
  Notice,
  Segmented,
  Sheet,
  Stack,
  Text,
  TotalBar,
} from '../../../shared/components';
import { FormError } from '../../../shared/forms';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useExport } from '../hooks/useExport';
import { monthsFrom } from '../periods';
import { PeriodFields } from './PeriodFields';

const BASES = ['date', 'entered'] as const;

/** A header's way to the accountant's ZIP. It offers the period in view, or else this month. */
export function ExportAction({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <HeaderAction
        icon="download-outline"
        label={t('exports.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExportSheet
          range={range.from && range.to ? range : monthsFrom(monthOf(today))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

function ExportSheet({ range, onClose }: { range: DateRange; onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const seesInvoices = useCan('invoices.manage');
  const { form, totals, hasUnsent } = useExport(range, onClose);
  const { by } = form.values;

  return (
    <Sheet
      title={t('exports.title')}
      subtitle={t(seesInvoices ? 'exports.subtitleWithInvoices' : 'exports.subtitle')}
      onClose={onClose}
      footer={
        <Footer above={<FormError form={form} />}>
          <Button
            icon="download-outline"
            label={t('exports.download')}
            disabled={!isOnline}
            busy={form.busy}
            onPress={form.submit}
          />
        </Footer>
      }
    >
      <PeriodFields from={form.field('from')} to={form.field('to')} />
      <Stack gap="xs">
        <Segmented
          label={t('exports.by.label')}
          options={BASES.map(value => ({ value, label: t(`exports.by.${value}`) }))}
          value={by}
          onChange={chosen => form.set('by', chosen)}
        />
        <Text variant="small" tone="muted">
          {t(`exports.hints.${by}`)}
        </Text>
      </Stack>
      {totals && (
        <TotalBar
          tone="slate"
          label={t('expenses.count', { count: totals.count })}
          value={format.money(totals.totalMinor)}
        />
      )}
      {totals && totals.withoutReceipt > 0 && (
        <Notice
          tone="amber"
          message={t('exports.withoutReceipt', { count: totals.withoutReceipt })}
        />
      )}
      {!isOnline && (
        <Notice tone="slate" icon="cloud-offline-outline" message={t('exports.offline')} />
      )}
      {isOnline && hasUnsent && <Notice tone="amber" message={t('exports.unsent')} />}
    </Sheet>
  );
}
