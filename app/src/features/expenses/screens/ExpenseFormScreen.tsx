import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { Header, Screen, Section, useToast } from '../../../shared/components';
import { FormFooter, useLeaveGuard } from '../../../shared/forms';
import { MissingRecord, type ScreenProps } from '../../../shared/navigation';
import { ExpenseDetailFields } from '../components/form/ExpenseDetailFields';
import { ExpenseFields } from '../components/form/ExpenseFields';
import { ExpenseJobFields } from '../components/form/ExpenseJobFields';
import { ExpensePaymentFields } from '../components/form/ExpensePaymentFields';
import { useExpenseForm } from '../hooks/useExpenseForm';

export function ExpenseFormScreen({ navigation, route: { params } }: ScreenProps<'ExpenseForm'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const expense = useCollection('expenses').get(params?.id);
  const draft = useCollection('drafts').get(params?.draftId);
  const form = useExpenseForm({
    expense,
    draft,
    initial: params?.jobId ? { jobId: params.jobId } : {},
    onSaved() {
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  useLeaveGuard(form);

  const title = t(params?.id ? 'expenses.edit' : 'expenses.new');
  if (params?.id && !expense) {
    return <MissingRecord title={title} />;
  }
  return (
    <Screen
      flush
      ground="white"
      width="narrow"
      header={<Header title={title} onBack={navigation.goBack} />}
      footer={<FormFooter form={form} />}
    >
      <Section icon="receipt-outline" title={t('expenses.sections.expense')}>
        <ExpenseFields form={form} />
        <ExpensePaymentFields form={form} />
      </Section>
      <Section icon="briefcase-outline" title={t('expenses.sections.job')}>
        <ExpenseJobFields form={form} />
      </Section>
      <Section icon="options-outline" title={t('expenses.sections.details')}>
        <ExpenseDetailFields form={form} />
      </Section>
    </Screen>
  );
}
