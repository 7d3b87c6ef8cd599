import { useTranslation } from 'react-i18next';
import { useMember } from '../../../../services/workspace';
import {
  DateField,
  FieldRow,
  Row,
  Segmented,
  SwitchRow,
  Text,
  TextField,
} from '../../../../shared/components';
import { useTeam } from '../../../team';
import type { ExpenseFieldsProps } from '../../expenseValues';

/** Who paid. A supplier invoice also has its number and due date, and may not be paid yet. */
export function ExpensePaymentFields({ form, propsOf }: ExpenseFieldsProps) {
  const { t } = useTranslation();
  const member = useMember();
  const { firstNameOf } = useTeam();
  const { docType, isPaid, isRefund, paidBy } = form.values;
  const isInvoice = docType === 'supplier_invoice';
  const label = t(isRefund ? 'expenses.fields.refundedTo' : 'expenses.fields.paidBy');
  const pocket =
    form.ownerId === member.id
      ? t('expenses.paidBy.me')
      : t('expenses.paidBy.member', { name: firstNameOf(form.ownerId) });
  const payers = [
    { value: 'business', label: t('expenses.paidBy.business') },
    { value: 'member', label: pocket },
  ] as const;

  return (
    <>
      {isInvoice && (
        <>
          <FieldRow weights={[3, 2]}>
            <TextField
              {...form.field('number')}
              kind="code"
              label={t('expenses.fields.number.supplier_invoice')}
              {...propsOf?.('number')}
            />
            <DateField
              {...form.field('dueDate')}
              clearable
              label={t('expenses.fields.dueDate')}
              {...propsOf?.('dueDate')}
            />
          </FieldRow>
          <SwitchRow
            {...form.field('isPaid')}
            label={t('expenses.fields.isPaid')}
            hint={isPaid ? undefined : t('expenses.fields.isPaidOff')}
            disabled={form.isLocked('isPaid')}
          />
        </>
      )}
      {(isPaid || !isInvoice) && (
        <Row wrap justify="between">
          <Text variant="label">{label}</Text>
          <Segmented
            label={label}
            options={payers.filter(({ value }) => value === paidBy || !form.isLocked('paidBy'))}
            value={paidBy}
            onChange={chosen => form.set('paidBy', chosen)}
          />
        </Row>
      )}
    </>
  );
}
