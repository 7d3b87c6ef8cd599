import { divide, expenseLineSchema, multiply, validate, type ExpenseLine } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Button,
  FieldRow,
  QuantityField,
  Row,
  Sheet,
  TextField,
} from '../../../../shared/components';
import { FormFooter, useAskToLeave, useForm } from '../../../../shared/forms';
import type { ExpenseFieldsProps } from '../../expenseValues';
import { ExpenseLines } from '../ExpenseLines';

/** The items on the document. A tap on one opens it for correcting. */
export function ExpenseLineFields({ form }: ExpenseFieldsProps) {
  const { t } = useTranslation();
  const { lines, originalCurrency } = form.values;
  const [open, setOpen] = useState<number | null>(null);
  return (
    <>
      {lines.length > 0 && (
        <ExpenseLines lines={lines} currency={originalCurrency} onPress={setOpen} />
      )}
      <Row>
        <Button
          variant="link"
          size="pill"
          icon="add"
          label={t('expenses.lines.add')}
          onPress={() => setOpen(lines.length)}
        />
        {open !== null && (
          <LineSheet
            line={lines[open]}
            currency={originalCurrency ?? undefined}
            onClose={() => setOpen(null)}
            onReplace={(...kept) => {
              form.set('lines', [...lines.slice(0, open), ...kept, ...lines.slice(open + 1)]);
              setOpen(null);
            }}
          />
        )}
      </Row>
    </>
  );
}

type Figure = 'qty' | 'unitPriceMinor' | 'totalMinor';
type LineValues = Omit<ExpenseLine, Figure> & Record<Figure, number | null>;

const EMPTY_LINE = { sku: null, description: '', qty: 1, unitPriceMinor: null, totalMinor: null };

interface LineSheetProps {
  line: ExpenseLine | undefined;
  currency: string | undefined;
  /** With no line, it is removed. */
  onReplace(...lines: ExpenseLine[]): void;
  onClose(): void;
}

function LineSheet({ line, currency, onReplace, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const initial: LineValues = line ?? EMPTY_LINE;
  const form = useForm({
    initial,
    check: values => validate(expenseLineSchema, values),
    save: async checked => onReplace(checked),
  });
  const askToLeave = useAskToLeave(form);

  /** Quantity times price is the amount, whichever of them is typed. */
  const figure = (name: Figure) => ({
    ...form.field(name),
    signed: true,
    onSubmit: form.submit,
    onChange(value: number | null) {
      const { qty, unitPriceMinor, totalMinor }: LineValues = { ...form.values, [name]: value };
      form.set(name, value);
      if (name !== 'totalMinor' && qty && unitPriceMinor) {
        form.set('totalMinor', multiply(unitPriceMinor, qty));
      } else if (name === 'totalMinor' && qty && totalMinor) {
        form.set('unitPriceMinor', divide(totalMinor, qty));
      }
    },
  });

  return (
    <Sheet
      title={t(line ? 'expenses.lines.edit' : 'expenses.lines.add')}
      onClose={() => askToLeave(onClose)}
      footer={
        <FormFooter form={form} label={t('common.done')}>
          {line && (
            <Button variant="danger" label={t('common.remove')} onPress={() => onReplace()} />
          )}
        </FormFooter>
      }
    >
      <FieldRow weights={[2, 1]}>
        <TextField
          {...form.field('description')}
          autoFocus={!line}
          label={t('expenses.lines.description')}
        />
        <TextField {...form.field('sku')} kind="code" label={t('expenses.lines.sku')} />
      </FieldRow>
      <FieldRow weights={[3, 4, 4]} minWidth={96}>
        <QuantityField {...figure('qty')} label={t('expenses.lines.qty')} />
        <AmountField
          {...figure('unitPriceMinor')}
          currency={currency}
          label={t('expenses.lines.price')}
        />
        <AmountField
          {...figure('totalMinor')}
          currency={currency}
          label={t('expenses.lines.amount')}
        />
      </FieldRow>
    </Sheet>
  );
}
