import type { Feature } from '../records/feature';
import { accountFeature } from './accounts/routes';
import { attachmentFeature } from './attachments/routes';
import { businessFeature } from './businesses/routes';
import { cardFeature } from './cards/routes';
import { chatFeature } from './chat/routes';
import { clientFeature } from './clients/routes';
import { deliveryFeature } from './delivery/routes';
import { draftFeature } from './drafts/routes';
import { expenseFeature } from './expenses/routes';
import { exportFeature } from './exports/routes';
import { importFeature } from './imports/routes';
import { housekeepingFeature } from './housekeeping/tasks';
import { inviteFeature } from './invites/routes';
import { invoiceFeature } from './invoices/routes';
import { jobFeature } from './jobs/routes';
import { memberFeature } from './members/routes';
import { partFeature } from './parts/routes';
import { paymentFeature } from './payments/routes';
import { pdfFeature } from './pdf/routes';
import { quoteFeature } from './quotes/routes';
import { requestFeature } from './requests/routes';
import { syncFeature } from './sync/routes';

export const features: Feature[] = [
  accountFeature,
  attachmentFeature,
  businessFeature,
  cardFeature,
  chatFeature,
  clientFeature,
  deliveryFeature,
  draftFeature,
  expenseFeature,
  exportFeature,
  importFeature,
  housekeepingFeature,
  inviteFeature,
  invoiceFeature,
  jobFeature,
  memberFeature,
  partFeature,
  paymentFeature,
  pdfFeature,
  quoteFeature,
  requestFeature,
  syncFeature,
];

export const tasks = features.flatMap(feature => feature.tasks ?? []);
