import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import {
  AmountField,
  DateField,
  FieldRow,
  Header,
  Screen,
  SelectField,
  TextField,
  useToast,
} from '../../../shared/components';
import { FormFooter, useLeaveGuard } from '../../../shared/forms';
import { MissingRecord, type ScreenProps } from '../../../shared/navigation';
import { useCategories } from '../hooks/useCategories';
import { useExpenseForm } from '../hooks/useExpenseForm';

export function ExpenseFormScreen({ navigation, route: { params } }: ScreenProps<'ExpenseForm'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const categories = useCategories();
  const expense = useCollection('expenses').get(params?.id);
  const form = useExpenseForm(expense, () => {
    toast(t('common.saved'));
    navigation.goBack();
  });
  useLeaveGuard(form);

  const title = t(params?.id ? 'expenses.edit' : 'expenses.new');
  if (params?.id && !expense) {
    return <MissingRecord title={title} />;
  }
  return (
    <Screen
      ground="white"
      width="narrow"
      header={<Header title={title} onBack={navigation.goBack} />}
      footer={<FormFooter form={form} />}
    >
      <FieldRow weights={[3, 2]}>
        <TextField {...form.field('vendor')} label={t('expenses.fields.vendor')} />
        <DateField {...form.field('date')} label={t('expenses.fields.date')} />
      </FieldRow>
      <FieldRow>
        <AmountField {...form.field('amountMinor')} label={t('expenses.fields.total')} />
        <AmountField {...form.field('taxMinor')} label={t('expenses.fields.tax')} />
      </FieldRow>
      <SelectField
        {...form.field('category')}
        label={t('expenses.fields.category')}
        options={categories.options}
      />
    </Screen>
  );
}
