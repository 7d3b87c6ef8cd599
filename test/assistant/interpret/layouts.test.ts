import { describe, expect, test } from 'vitest';
import { read } from './compose';
import { INVOICES } from './layouts/invoices';
import { RECEIPTS } from './layouts/receipts';
import { FORMS, LETTERS } from './layouts/workOrders';

describe.each([
  { paper: 'flat', slope: 0 },
  { paper: 'slanted', slope: 0.04 },
])('on $paper paper', ({ slope }) => {
  test.each(RECEIPTS)('a receipt: $name', layout => {
    expect(read(layout.text, { ...layout, slope }).fields).toMatchObject(layout.fields);
  });

  test.each(INVOICES)('an invoice: $name', layout => {
    const { fields } = read(layout.text, { ...layout, slope, docType: 'supplier_invoice' });
    const lines = fields.lines.map(line => `${line.qty} ${line.totalMinor}`).join(', ');
    expect({ ...fields, lines }).toMatchObject({ ...layout.fields, lines: layout.lines });
  });

  test.each([...FORMS, ...LETTERS])('a work order: $name', layout => {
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
