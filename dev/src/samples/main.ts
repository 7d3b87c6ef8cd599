import { writeFile } from 'node:fs/promises';
import { createImaging } from '@vanclerk/assistant/documents';
import * as samples from '.';

const imaging = createImaging();
const photo = samples.receiptPhoto.bind(null, imaging);

const FILES = {
  'receipt.jpg': photo(samples.HARLOW_RECEIPT),
  'receipt-fr.jpg': photo(samples.FRENCH_RECEIPT, { surface: '#2c3a31', tilt: 2 }),
  'receipt-de.jpg': photo(samples.GERMAN_RECEIPT, { surface: '#453b32', tilt: -3 }),
  'receipt-es.jpg': photo(samples.SPANISH_RECEIPT, { surface: '#333c4a', tilt: 1.5 }),
  'supplier-invoice.pdf': samples.supplierInvoicePdf(samples.CORBIN_INVOICE),
  'work-order.pdf': samples.workOrderPdf(samples.FENWICK_ORDER),
};

for (const [name, bytes] of Object.entries(FILES)) {
  await writeFile(new URL(`../../samples/${name}`, import.meta.url), await bytes);
}
await imaging.close();
