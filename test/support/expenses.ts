import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

export const IN_COLOGNE = {
  currency: 'EUR',
  locale: 'de',
  country: 'DE',
  timeZone: 'Europe/Berlin',
};

export const addJobFor = (admin, title = 'Water heater swap', assigneeIds = []) =>
  admin.post('/jobs', {
    title,
    assigneeIds,
    client: { name: 'Grace Lee' },
    site: { address: '12 Elm Street' },
  });

/** The accountant's ZIP: its files by name, and its expenses as text and as rows. */
export function openExport(bytes: Uint8Array, delimiter = ',') {
  const files = unzipSync(bytes);
  const text = Buffer.from(files['expenses.csv']).toString();
  const rows: any[] = parse(text, { delimiter, bom: true, columns: true });
  const receipts = Object.keys(files).filter(name => name.startsWith('receipts/'));
  return { files, text, rows, receipts };
}
