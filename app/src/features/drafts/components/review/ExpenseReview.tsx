import { EMPTY_DRAFT_FIELDS, type DraftFields } from '@vanclerk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowTheFold, Notice, Section } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import {
  ExpenseDetailFields,
  ExpenseFields,
  ExpenseLineFields,
  ExpensePaymentFields,
  VendorSuggestions,
  type ExpenseValues,
} from '../../../expenses';
import { useExpenseReview } from '../../hooks/useExpenseReview';
import type { Review } from '../../hooks/useReview';
import { DoubtPanel } from './DoubtPanel';
import { JobSection } from './JobSection';
import { MainSection } from './MainSection';
import { PartsSection } from './PartsSection';
import { ReviewBody } from './ReviewBody';

type Doubtable = 'vendor' | 'date' | 'amountMinor' | 'taxMinor' | 'number' | 'dueDate';

const isReadField = (name: string): name is keyof DraftFields => name in EMPTY_DRAFT_FIELDS;

export function ExpenseReview({ review }: { review: Review }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { draft, edits } = review;
  const { form, partUpdates, needsTotal } = useExpenseReview(review);
  const { amountMinor, taxMinor, isRefund, originalCurrency } = form.values;

  function propsOf(name: keyof ExpenseValues) {
    const field = name === 'originalAmountMinor' ? 'amountMinor' : name;
    return isReadField(field) ? review.propsOf(field) : undefined;
  }

  function doubtAbout(field: Doubtable, fields?: ReactNode) {
    // What was read in another currency is no choice for an amount in the business's own.
    if (originalCurrency && field === 'taxMinor') {
      return null;
    }
    const name = originalCurrency && field === 'amountMinor' ? 'originalAmountMinor' : field;
    return (
      <DoubtPanel
        review={review}
        field={field}
        value={form.values[name]}
        isSettled={name in edits.values}
        onPick={value => {
          form.set(name, value);
          edits.add({ [name]: value });
        }}
      >
        {fields}
      </DoubtPanel>
    );
  }

  const { netMinor } = draft.fields;
  const sum = draft.addsUp &&
    netMinor !== null &&
    taxMinor !== null &&
    netMinor + taxMinor === amountMinor && (
      <Notice
        tone="green"
        title={t('drafts.review.sum')}
        trailing={`${format.money(netMinor)} + ${format.money(taxMinor)} = ${format.money(amountMinor)}`}
      />
    );
  const amount =
    amountMinor && amountMinor > 0 ? format.money(isRefund ? -amountMinor : amountMinor) : '';
  const confirm =
    needsTotal && !originalCurrency
      ? { label: t('drafts.review.pickTotal'), disabled: true }
      : ({ label: `${t('drafts.review.confirm')} ${amount}`.trim(), icon: 'checkmark' } as const);

  return (
    <ReviewBody
      review={review}
      error={form.error}
      main={{ ...confirm, busy: form.busy, onPress: form.submit }}
    >
      <MainSection review={review} icon="receipt-outline">
        <ExpenseFields
          form={form}
          propsOf={propsOf}
          belowVendor={
            <>
              {edits.isManual && <VendorSuggestions form={form} />}
              {doubtAbout('vendor')}
              {doubtAbout('date')}
            </>
          }
          wrapAmounts={draft.doubts.amountMinor && (fields => doubtAbout('amountMinor', fields))}
          belowAmounts={sum || doubtAbout('taxMinor')}
        />
        <ExpensePaymentFields form={form} propsOf={propsOf} />
        {draft.docType === 'supplier_invoice' && (
          <>
            {doubtAbout('number')}
            {doubtAbout('dueDate')}
          </>
        )}
      </MainSection>
      <JobSection review={review} form={form} />
      <BelowTheFold>
        {partUpdates.offered.length > 0 && <PartsSection {...partUpdates} />}
        <Section icon="list-outline" title={t('expenses.lines.title')}>
          {draft.doubts.lines && !review.isSettled('lines') && (
            <Notice tone="amber" message={t('drafts.review.checkLines')} />
          )}
          <ExpenseLineFields form={form} />
        </Section>
        <Section icon="options-outline" title={t('expenses.sections.details')}>
          <ExpenseDetailFields form={form} propsOf={propsOf} />
        </Section>
      </BelowTheFold>
    </ReviewBody>
  );
}
