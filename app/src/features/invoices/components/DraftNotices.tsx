import { useNavigation } from '@react-navigation/native';
import { partsOnReceipt, sourceIdsOf, type Expense, type InvoiceLine } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection, useWrites } from '../../../services/workspace';
import { Button, Notice, Row } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { firstFew } from '../../../shared/lists';
import type { OpenInvoice } from '../hooks/useInvoices';
import { UnbilledNotice } from './UnbilledNotice';

const IN_PARTS = { billing: 'in_parts' } as const;

/** What to look at before a draft goes out. */
export function DraftNotices({ invoice, billing, onEdit }: OpenInvoice & { onEdit(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writes = useWrites();
  const parts = useCollection('parts');
  const { business, job, expenses, used } = billing.books;

  const setLines = useAction((lines: InvoiceLine[]) => billing.edit(invoice, { lines }));
  const countAsParts = useAction(async (expense: Expense) => {
    const lines = invoice.lines.filter(({ source }) => source?.id !== expense.id);
    const splits = expense.splits.map(one =>
      one.jobId === job.id ? { ...one, ...IN_PARTS } : one,
    );
    await billing.edit(invoice, { lines });
    await writes.update('expenses', expense, { splits, ...(expense.jobId === job.id && IN_PARTS) });
  });

  const lacking = (['address', 'paymentInstructions'] as const).filter(name => !business[name]);
  const unpriced = invoice.lines.filter(line => line.unitPriceMinor === null);
  const billed = sourceIdsOf(invoice.lines, 'expense');
  const doubled = expenses
    .filter(({ id }) => billed.has(id))
    .map(expense => ({ expense, alike: partsOnReceipt(expense.lines, used, id => parts.get(id)) }))
    .filter(({ alike }) => alike.length > 0);

  return (
    <>
      {unpriced.length > 0 && (
        <Notice
          tone="amber"
          title={t('invoices.unpriced', { count: unpriced.length })}
          message={firstFew(unpriced, line => line.description)}
          action={{ label: t('invoices.setPrices'), onPress: onEdit }}
        />
      )}
      {lacking[0] && (
        <Notice
          tone="amber"
          title={t(`invoices.lacks.${lacking[1] ? 'both' : lacking[0]}`)}
          message={t('invoices.lacks.message')}
          action={{
            label: t('invoices.lacks.action'),
            onPress: () => navigation.navigate('BusinessDetails'),
          }}
        />
      )}
      {doubled.map(({ expense, alike }) => (
        <Notice
          key={expense.id}
          tone="orange"
          title={t('invoices.doubled.title')}
          message={t('invoices.doubled.message', {
            vendor: expense.vendor,
            parts: firstFew(alike, line => line.description),
          })}
        >
          <Row justify="end">
            <Button
              variant="secondary"
              size="pill"
              label={t('invoices.doubled.action')}
              onPress={() => countAsParts.run(expense)}
            />
          </Row>
        </Notice>
      ))}
      <UnbilledNotice
        invoice={invoice}
        billing={billing}
        lines={invoice.lines}
        onAdd={setLines.run}
      />
    </>
  );
}
