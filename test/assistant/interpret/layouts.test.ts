import { describe, expect, test } from 'vitest';
import { read } from './compose';
import { INVOICES } from './layouts/invoices';
import { ODD_INVOICES } from './layouts/oddInvoices';
import { ODD_RECEIPTS } from './layouts/oddReceipts';
import { ODD_WORK_ORDERS } from './layouts/oddWorkOrders';
import { RECEIPTS } from './layouts/receipts';
import { FORMS, LETTERS } from './layouts/workOrders';

describe.each([
  { paper: 'flat', slope: 0 },
  { paper: 'slanted', slope: 0.04 },
])('on $paper paper', ({ slope }) => {
  test.each([...RECEIPTS, ...ODD_RECEIPTS])('a receipt: $name', layout => {
    expect(read(layout.text, { ...layout, slope }).fields).toMatchObject(layout.fields);
  });

  test.each([...INVOICES, ...ODD_INVOICES])('an invoice: $name', layout => {
    const { fields } = read(layout.text, { ...layout, slope, docType: 'supplier_invoice' });
    const lines = fields.lines.map(line => `${line.qty} ${line.totalMinor}`).join(', ');
    expect({ ...fields, lines }).toMatchObject({ ...layout.fields, lines: layout.lines });
  });

  test.each([...FORMS, ...LETTERS, ...ODD_WORK_ORDERS])('a work order: $name', layout => {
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
