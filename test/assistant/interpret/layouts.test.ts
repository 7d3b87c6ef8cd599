import { describe, expect, test } from 'vitest';
import { read } from './compose';
import { AGENT_WORK_ORDERS } from './layouts/agentWorkOrders';
import { INVOICES } from './layouts/invoices';
import { MERCHANT_INVOICES } from './layouts/merchantInvoices';
import { ODD_INVOICES } from './layouts/oddInvoices';
import { ODD_RECEIPTS } from './layouts/oddReceipts';
import { ODD_WORK_ORDERS } from './layouts/oddWorkOrders';
import { RECEIPTS } from './layouts/receipts';
import { TERSE_INVOICES } from './layouts/terseInvoices';
import { TERSE_WORK_ORDERS } from './layouts/terseWorkOrders';
import { FORMS, LETTERS } from './layouts/workOrders';

const ALL_INVOICES = [INVOICES, ODD_INVOICES, MERCHANT_INVOICES, TERSE_INVOICES].flat();
const ALL_WORK_ORDERS = [
  FORMS,
  LETTERS,
  ODD_WORK_ORDERS,
  AGENT_WORK_ORDERS,
  TERSE_WORK_ORDERS,
].flat();

describe.each([
  { paper: 'flat', slope: 0 },
  { paper: 'slanted', slope: 0.04 },
])('on $paper paper', ({ slope }) => {
  test.each([...RECEIPTS, ...ODD_RECEIPTS])('a receipt: $name', layout => {
    expect(read(layout.text, { ...layout, slope }).fields).toMatchObject(layout.fields);
  });

  test.each(ALL_INVOICES)('an invoice: $name', layout => {
    const { fields } = read(layout.text, { ...layout, slope, docType: 'supplier_invoice' });
    const lines = fields.lines.map(line => `${line.qty} ${line.totalMinor}`).join(', ');
    expect({ ...fields, lines }).toMatchObject({ ...layout.fields, lines: layout.lines });
  });

  test.each(ALL_WORK_ORDERS)('a work order: $name', layout => {
    const { fields } = read(layout.text, { ...layout, slope, docType: 'work_order' });
    const work = `${fields.title} ${fields.description}`.toLowerCase();
    const missing = layout.work.split(' ').filter(word => !work.includes(word.toLowerCase()));
    expect({ ...fields, missing }).toMatchObject({
      ...layout.fields,
      address: expect.stringContaining(layout.street),
      missing: [],
    });
  });
});
