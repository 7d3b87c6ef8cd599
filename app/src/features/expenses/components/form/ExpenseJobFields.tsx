import { sharesOf, sumOf } from '@vanclerk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../../services/workspace';
import { AmountField, Button, Card, IconButton, Row, Stack } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { JobField } from '../../../jobs';
import type { ExpenseFieldsProps, ExpenseValues } from '../../expenseValues';
import { ShareBilling } from './ShareBilling';

const orZero = (minor: number | null) => Math.max(0, Math.round(minor || 0));

/** The shares of what has been entered so far: the rest first, then each split. */
function sharesSoFar(values: ExpenseValues) {
  const shares = sharesOf({
    ...values,
    amountMinor: orZero(values.amountMinor),
    taxMinor: orZero(values.taxMinor),
    splits: values.splits.map(one => ({ ...one, jobId: '', amountMinor: orZero(one.amountMinor) })),
    billedJobIds: [],
  });
  return shares.length > values.splits.length ? shares : [undefined, ...shares];
}

interface JobFieldsProps extends ExpenseFieldsProps {
  jobLabel?: string;
  /** Inside the job's box, such as why it was suggested. */
  jobNote?: ReactNode;
  /** Between the job and its billing. */
  children?: ReactNode;
}

/** The job, how its share counts, and the splits that go to other jobs. */
export function ExpenseJobFields({ form, propsOf, jobLabel, jobNote, children }: JobFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const jobs = useCollection('jobs');
  const { jobId, billing, splits, amountMinor } = form.values;
  const [rest, ...splitShares] = sharesSoFar(form.values);
  const restMinor = orZero(amountMinor) - sumOf(splits, split => orZero(split.amountMinor));
  const isLocked = form.isLocked('splits');
  // One markup holds for the whole expense, so it shows once.
  const firstBillable = [{ billing: jobId && billing }, ...splits].findIndex(
    share => share.billing === 'billable',
  );
  const unseen = (id: string | null) =>
    id && !jobs.get(id) ? t('expenses.job.setByOffice') : undefined;

  // What is wrong with the splits as a whole shows beside the last one's amount.
  function amountField(index: number) {
    const own = form.field(`splits.${index}.amountMinor`);
    const whole = index === splits.length - 1 ? form.field('splits') : undefined;
    const ref: typeof own.ref = control => {
      own.ref(control);
      whole?.ref(control);
    };
    return { ...own, ref, error: own.error ?? whole?.error };
  }

  return (
    <>
      <JobField
        {...form.field('jobId')}
        label={jobLabel ?? t('expenses.fields.job')}
        note={jobNote}
        noneLabel={t('expenses.job.none')}
        placeholder={unseen(jobId)}
        disabled={isLocked}
        hint={
          splits.length > 0 && restMinor >= 0
            ? t('expenses.splits.rest', { amount: format.money(restMinor) })
            : undefined
        }
        {...propsOf?.('jobId')}
      />
      {children}
      {jobId ? (
        <ShareBilling
          {...{ form, jobId }}
          name="billing"
          share={rest}
          hasMarkup={firstBillable === 0}
        />
      ) : null}
      {splits.map((split, index) => (
        <Card
          key={index}
          padding="md"
          gap="sm"
          role="group"
          aria-label={t('expenses.splits.one', { number: index + 1 })}
        >
          <JobField
            {...form.field(`splits.${index}.jobId`)}
            label={t('expenses.splits.job')}
            placeholder={unseen(split.jobId)}
            disabled={isLocked}
          />
          <Row align="start">
            <Stack grow>
              <AmountField
                {...amountField(index)}
                label={t('expenses.splits.amount')}
                disabled={isLocked}
              />
            </Stack>
            {!isLocked && (
              <IconButton
                icon="trash-outline"
                variant="muted"
                label={t('expenses.splits.remove')}
                onPress={() =>
                  form.set(
                    'splits',
                    splits.filter((_, at) => at !== index),
                  )
                }
              />
            )}
          </Row>
          <ShareBilling
            form={form}
            jobId={split.jobId}
            name={`splits.${index}.billing`}
            share={splitShares[index]}
            hasMarkup={firstBillable === index + 1}
          />
        </Card>
      ))}
      {!isLocked && (
        <Row>
          <Button
            variant="link"
            size="pill"
            icon="git-branch-outline"
            label={t(splits.length > 0 ? 'expenses.splits.addAnother' : 'expenses.splits.add')}
            onPress={() =>
              form.set('splits', [...splits, { jobId: null, amountMinor: null, billing: 'cost' }])
            }
          />
        </Row>
      )}
    </>
  );
}
