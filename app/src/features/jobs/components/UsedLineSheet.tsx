import {
  jobLinePatchSchema,
  LINE_BILLINGS,
  validate,
  type JobLine,
  type NewJobLine,
} from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../../services/workspace';
import {
  AmountField,
  Button,
  FieldRow,
  QuantityField,
  SelectField,
  Sheet,
  TextField,
} from '../../../shared/components';
import { FormFooter, useAskToLeave, useForm } from '../../../shared/forms';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';
import { useJobLineWrites } from '../hooks/useJobLineWrites';

/** A line to correct, or what is known of a new one. */
export type EditedLine = { saved: JobLine } | { saved?: undefined; start: NewJobLine };

interface UsedLineSheetProps {
  edited: EditedLine;
  hasQuote: boolean;
  onClose(): void;
}

export function UsedLineSheet({ edited, hasQuote, onClose }: UsedLineSheetProps) {
  const { t } = useTranslation();
  const isOffice = useCan('jobs.write');
  const writes = useJobLineWrites();
  const { jobId, kind, partId, description, qty, unitPriceMinor, billing } =
    edited.saved ?? edited.start;
  const isLabour = kind === 'labour';

  const form = useForm({
    initial: {
      description: description ?? '',
      qty: qty ?? null,
      unitPriceMinor: unitPriceMinor ?? null,
      billing: billing ?? 'auto',
    },
    check: values =>
      validate(
        jobLinePatchSchema,
        isOffice ? values : { description: values.description, qty: values.qty },
      ),
    save: input =>
      edited.saved
        ? writes.changeLine(edited.saved, input)
        : writes.addLine({ jobId, kind, partId, ...input }),
    onSaved: onClose,
  });
  const askToLeave = useAskToLeave(form);

  const remove = useDestructiveAction(
    {
      title: t('jobs.parts.removeTitle', { name: description }),
      message: partId ? t('jobs.parts.removeMessage') : undefined,
      confirmLabel: t('common.remove'),
    },
    async (line: JobLine) => {
      await writes.removeLine(line);
      onClose();
    },
  );

  const billings = LINE_BILLINGS.filter(
    value => hasQuote || value !== 'extra' || value === billing,
  ).map(value => {
    const name = value === 'auto' && !hasQuote ? 'charged' : value;
    return {
      value,
      label: t(`jobs.parts.billing.${name}`),
      subtitle: t(`jobs.parts.billingHint.${name}`),
    };
  });

  return (
    <Sheet
      title={description ?? t('jobs.parts.other')}
      onClose={() => askToLeave(onClose)}
      footer={
        <FormFooter form={form} label={edited.saved ? undefined : t('jobs.parts.addToJob')}>
          {edited.saved && (
            <Button
              variant="danger"
              label={t('common.remove')}
              busy={remove.busy}
              onPress={() => remove.run(edited.saved)}
            />
          )}
        </FormFooter>
      }
    >
      {!partId && (
        <TextField
          {...form.field('description')}
          label={t('jobs.parts.description')}
          autoFocus={!description}
        />
      )}
      <FieldRow>
        <QuantityField
          {...form.field('qty')}
          label={t(isLabour ? 'jobs.parts.hoursWorked' : 'jobs.parts.quantity')}
          autoFocus={Boolean(description) && !edited.saved}
          onSubmit={form.submit}
        />
        {isOffice && (
          <AmountField
            {...form.field('unitPriceMinor')}
            signed
            label={t(isLabour ? 'jobs.parts.rate' : 'jobs.parts.unitPrice')}
            onSubmit={form.submit}
          />
        )}
      </FieldRow>
      {isOffice && (
        <SelectField
          {...form.field('billing')}
          label={t('jobs.parts.onInvoice')}
          options={billings}
        />
      )}
    </Sheet>
  );
}
