import type { ScreenSpec } from '../../../shared/navigation';
import { InvoiceFormScreen } from './InvoiceFormScreen';
import { InvoiceScreen } from './InvoiceScreen';
import { InvoicesScreen } from './InvoicesScreen';

const permission = 'invoices.manage';

export const invoiceScreens: ScreenSpec[] = [
  { name: 'Invoices', path: 'invoices', component: InvoicesScreen, permission },
  { name: 'InvoiceForm', path: 'invoices/form', component: InvoiceFormScreen, permission },
  { name: 'Invoice', path: 'invoices/:id', component: InvoiceScreen, permission },
];
