import { stockAfter, stockChangeSchema, validate, type Part } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useWrites } from '../../../services/workspace';
import { QuantityField, Sheet } from '../../../shared/components';
import { FormFooter, useForm } from '../../../shared/forms';
import { useFormat } from '../../../shared/hooks/useFormat';

/** A delivery adds to the stock. A count replaces it. */
export type StockEntry = 'delivery' | 'count';

interface StockSheetProps {
  part: Part;
  entry: StockEntry;
  onClose(): void;
}

export function StockSheet({ part, entry, onClose }: StockSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const writes = useWrites();
  const form = useForm({
    initial: { qty: null as number | null },
    check: values => validate(stockChangeSchema, values),
    save: ({ qty }) =>
      entry === 'count'
        ? writes.update('parts', part, { stockQty: qty })
        : writes.act('parts', part, 'stock', {
            body: { qty },
            preview: { stockQty: stockAfter(part, qty) },
          }),
    onSaved: onClose,
  });

  return (
    <Sheet
      title={t(`parts.stock.${entry}`)}
      subtitle={part.name}
      onClose={onClose}
      footer={<FormFooter form={form} />}
    >
      <QuantityField
        {...form.field('qty')}
        autoFocus
        label={t(entry === 'count' ? 'parts.stock.counted' : 'parts.stock.delivered')}
        hint={
          part.stockQty === null
            ? undefined
            : t('parts.stock.now', { qty: format.quantity(part.stockQty) })
        }
        onSubmit={form.submit}
      />
    </Sheet>
  );
}
