export const QUOTED = { description: 'Drain cleaning', qty: 2, unitPriceMinor: 5000 };

/** The completed job of the acceptance checks: 2 × 50.00 at 10% tax, unless the quote is given. */
export async function quotedJob(admin, quote = {}) {
  const client = await admin.post('/clients', {
    name: 'Grace Lee',
    sites: [{ address: '218 Alder Street, Millbrook' }],
  });
  const { id: quoteId } = await admin.post('/quotes', {
    clientId: client.id,
    lines: [QUOTED],
    taxRate: 0.1,
    status: 'accepted',
    ...quote,
  });
  return admin.post('/jobs', { quoteId, title: 'Blocked drain', status: 'completed' });
}

/** Over 110.00. */
export async function sentInvoice(admin, terms = {}) {
  const { id: jobId } = await quotedJob(admin);
  return admin.post('/invoices', { jobId, status: 'sent', ...terms });
}

export const cash = (invoice, amountMinor) => ({
  invoiceId: invoice.id,
  amountMinor,
  method: 'cash',
});

export const correctionOf = (invoice, terms = {}) => ({
  jobId: invoice.jobId,
  replacesId: invoice.id,
  ...terms,
});

export const billableReceipt = (admin, jobId, values = {}) =>
  admin.post('/expenses', {
    vendor: 'Harlow Hardware',
    date: '2026-10-15',
    category: 'materials',
    amountMinor: 10725,
    taxMinor: 725,
    billing: 'billable',
    markup: 0.2,
    jobId,
    ...values,
  });
