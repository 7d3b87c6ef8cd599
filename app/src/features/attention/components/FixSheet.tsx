import { validate } from '@vanclerk/core';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useWorkspace, type Entry } from '../../../services/workspace';
import {
  AmountField,
  DateField,
  QuantityField,
  Sheet,
  TextField,
} from '../../../shared/components';
import { FormFooter, useForm } from '../../../shared/forms';
import { CORRECTION_SCHEMAS, correctionsFor } from '../corrections';

const FIELDS = { amount: AmountField, number: QuantityField, date: DateField, text: TextField };

export function FixSheet({ entry, onClose }: { entry: Entry; onClose(): void }) {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const corrections = correctionsFor(entry);
  const schema = z.object(
    Object.fromEntries(corrections.map(({ name, kind }) => [name, CORRECTION_SCHEMAS[kind]])),
  );
  const form = useForm({
    initial: Object.fromEntries(corrections.map(({ name, value }) => [name, value])) as FieldValues,
    check: values => validate(schema, values),
    save: values => sync.retry(entry, values),
    onSaved: onClose,
  });

  return (
    <Sheet
      title={t('sync.attention.fix')}
      subtitle={entry.title}
      onClose={onClose}
      footer={<FormFooter form={form} />}
    >
      {corrections.map(({ name, kind, reason }) => {
        const Field = FIELDS[kind];
        return (
          <Field
            key={name}
            {...form.field(name)}
            label={t(`sync.attention.fields.${kind}`)}
            hint={reason}
          />
        );
      })}
    </Sheet>
  );
}
