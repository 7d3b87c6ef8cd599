import { expenseLockOf } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { Header, Notice, Section, Segmented, useToast } from '../../../shared/components';
import { FormFooter, useLeaveGuard } from '../../../shared/forms';
import { useDroppedFiles } from '../../../shared/hooks/useDroppedFiles';
import { MissingRecord, type ScreenProps } from '../../../shared/navigation';
import { BesideReceipt } from '../components/BesideReceipt';
import { ExpenseDetailFields } from '../components/form/ExpenseDetailFields';
import { ExpenseFields } from '../components/form/ExpenseFields';
import { ExpenseJobFields } from '../components/form/ExpenseJobFields';
import { ExpenseLineFields } from '../components/form/ExpenseLineFields';
import { ExpensePaymentFields } from '../components/form/ExpensePaymentFields';
import { VendorSuggestions } from '../components/form/VendorSuggestions';
import { PickedReceipt, ReceiptPrompt, ReceiptViewer } from '../components/Receipt';
import { useExpenseForm } from '../hooks/useExpenseForm';
import { usePickedReceipt } from '../hooks/usePickedReceipt';

const TYPES = ['receipt', 'supplier_invoice'] as const;

export function ExpenseFormScreen({ navigation, route: { params } }: ScreenProps<'ExpenseForm'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const expense = useCollection('expenses').get(params?.id);
  const attachmentId = expense?.attachmentId;
  const picked = usePickedReceipt();
  useDroppedFiles(files => attachmentId || picked.take(files));
  const form = useExpenseForm({
    expense,
    initial: params?.jobId && !expense ? { jobId: params.jobId } : {},
    keepReceipt: picked.keep,
    onSaved(id) {
      toast(t('common.saved'));
      if (expense) {
        navigation.goBack();
      } else {
        navigation.replace('Expense', { id });
      }
    },
  });
  useLeaveGuard({ ...form, isDirty: form.isDirty || Boolean(picked.file) });

  const title = t(params?.id ? 'expenses.edit' : 'expenses.new');
  if (params?.id && !expense) {
    return <MissingRecord title={title} />;
  }

  function receipt() {
    if (picked.file) {
      return <PickedReceipt file={picked.file} onRemove={picked.remove} />;
    }
    return attachmentId ? (
      <ReceiptViewer attachmentId={attachmentId} />
    ) : (
      <ReceiptPrompt actions={picked.actions} />
    );
  }

  const lock = expense && expenseLockOf(expense);
  return (
    <BesideReceipt
      header={<Header title={title} onBack={navigation.goBack} />}
      footer={<FormFooter form={form} />}
      receipt={receipt()}
    >
      <Section icon="receipt-outline" title={t('expenses.sections.expense')}>
        {lock ? (
          <Notice tone="slate" icon="lock-closed-outline" message={t(`expenses.locked.${lock}`)} />
        ) : null}
        <ExpenseFields form={form} belowVendor={<VendorSuggestions form={form} />} />
      </Section>
      <Section icon="briefcase-outline" title={t('expenses.sections.job')}>
        <ExpenseJobFields form={form} />
      </Section>
      <Section icon="wallet-outline" title={t('expenses.sections.payment')}>
        <Segmented
          label={t('exports.columns.type')}
          options={TYPES.map(value => ({ value, label: t(`expenses.types.${value}`) }))}
          value={form.values.docType}
          onChange={docType => form.set('docType', docType)}
        />
        <ExpensePaymentFields form={form} />
      </Section>
      <Section icon="list-outline" title={t('expenses.lines.title')}>
        <ExpenseLineFields form={form} />
      </Section>
      <Section icon="options-outline" title={t('expenses.sections.details')}>
        <ExpenseDetailFields form={form} />
      </Section>
      {picked.camera}
    </BesideReceipt>
  );
}
