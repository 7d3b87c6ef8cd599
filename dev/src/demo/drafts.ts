import { addDays, shift, type DocType } from '@vanclerk/core';
import type { MemberCaller, NamedFile } from '../caller';
import * as samples from '../samples';
import type { Demo } from './demo';
import { jobsByNumber } from './jobs';

/** A document for each state of the inbox. The real reader reads them once the server runs. */
export async function seedDrafts(demo: Demo): Promise<void> {
  const { team, today, setClock } = demo;
  const { imaging, clock } = team.dana.app.services;
  const jobs = Object.values(await jobsByNumber(demo));
  let capturedAt = shift(clock(), -50, 'minute');

  const photo = async (receipt: samples.TillReceipt, shot?: samples.Shot) => ({
    name: 'receipt.jpg',
    bytes: await samples.receiptPhoto(imaging, receipt, shot),
  });

  async function capture(member: MemberCaller, docType: DocType, file: NamedFile) {
    setClock((capturedAt = shift(capturedAt, 6, 'minute')));
    const { id: sourceAttachmentId } = await member.upload({ kind: 'capture' }, file);
    await member.post('/drafts', { sourceAttachmentId, docType });
  }

  const voltara = {
    vendor: 'Voltara Electrical',
    address: '310 Kiln Street, Millbrook',
    date: addDays(today, -1),
    number: '66140',
    orderReference: jobs.find(job => job.title === 'Panel upgrade')?.number ?? undefined,
    taxRate: 0.08,
    items: [samples.item(4, 'Breaker 20A', 1450), samples.item(2, 'Wire nuts 100', 1100)],
  };
  const tooDark = await photo(
    { ...voltara, number: '66102' },
    { darkness: 0.8, size: 60, tilt: 11 },
  );
  await capture(team.sam, 'receipt', tooDark);

  // Tess has already saved her copy of this one.
  const tallis = { ...samples.TALLIS_RECEIPT, date: addDays(today, -3) };
  await capture(team.jonah, 'receipt', await photo(tallis, { tilt: 2 }));

  const misprinted = { ...voltara, printedTotalMinor: 9175 };
  await capture(team.sam, 'receipt', await photo(misprinted, { surface: '#2c3a31' }));

  const dates = { date: addDays(today, -2), dueDate: addDays(today, 28) };
  await capture(team.dana, 'supplier_invoice', {
    name: `${samples.CORBIN_INVOICE.number}.pdf`,
    bytes: await samples.supplierInvoicePdf({ ...samples.CORBIN_INVOICE, ...dates }),
  });

  const order = { ...samples.FENWICK_ORDER, issued: today, wanted: addDays(today, 4) };
  await capture(team.priya, 'work_order', {
    name: `${order.number}.pdf`,
    bytes: await samples.workOrderPdf(order),
  });

  await capture(team.marco, 'receipt', await photo({ ...samples.HARLOW_RECEIPT, date: today }));
}
