import { DEMO_KEY } from '@vanclerk/dev/gateway/ledger';
import { QUOTED } from '../../support/billing';
import { EXPENSE } from '../../support/samples';

export const ROLES = ['admin', 'dispatcher', 'technician'];

// Written from the product's rules, and never from the permission table that it checks.
const ADMIN = ['all', 'none', 'none'];
const OFFICE = ['all', 'all', 'none'];
const OFFICE_OR_OWN = ['all', 'all', 'own'];
const ADMIN_OR_OWN = ['all', 'own', 'own'];
const OWN = ['own', 'own', 'own'];
const OWN_IN_OFFICE = ['own', 'own', 'none'];
const EVERY_MEMBER = ['all', 'all', 'all'];
export const SIGNED_IN = 'any signed-in person';
export const ANYONE = 'anyone';
export const LINK = 'whoever has the signed link';

const PLACE = { client: { name: 'Ada Byrne' }, site: { address: '9 Mill Road' } };
const CASH = { amountMinor: 100, method: 'cash' };
const NEW_BUSINESS = {
  name: 'Second Wind',
  ownerName: 'Lena Fox',
  currency: 'GBP',
  locale: 'en',
  country: 'GB',
  timeZone: 'Europe/London',
};

/**
 * Who may use each route, and a request that works for them. "$job" is the id of such a record, and
 * a path's `{id}` is of the kind that the path names, unless `id` says otherwise.
 */
// prettier-ignore
export const ROUTES: Record<string, [who: string[] | string, request?: any]> = {
  'GET /health':                      [ANYONE],
  'POST /auth/code':                  [ANYONE, { body: { email: 'lena@example.com' } }],
  'POST /auth/verify':                [ANYONE, { body: { email: 'lena@example.com', code: '000000' } }],
  'POST /auth/refresh':               [ANYONE, { body: { refreshToken: 'none' } }],
  'POST /auth/sign-out':              [SIGNED_IN],
  'GET /account':                     [SIGNED_IN],
  'DELETE /account':                  [SIGNED_IN],
  'POST /businesses':                 [SIGNED_IN, { body: NEW_BUSINESS }],
  'POST /invites/accept':             [SIGNED_IN, { body: { inviteId: '$invite' } }],
  'GET /sync':                        [EVERY_MEMBER],

  'GET /businesses':                  [EVERY_MEMBER],
  'GET /businesses/{id}':             [EVERY_MEMBER],
  'PATCH /businesses/{id}':           [ADMIN, { body: { paymentTermsDays: 30 } }],
  'GET /card-setup':                  [ADMIN],
  'PUT /card-setup':                  [ADMIN, { body: { key: DEMO_KEY } }],
  'DELETE /card-setup':               [ADMIN],
  'GET /members':                     [EVERY_MEMBER],
  'GET /members/{id}':                [EVERY_MEMBER],
  'PATCH /members/{id}':              [ADMIN_OR_OWN, { body: { language: 'en' }, onColleagues: 403 }],
  'DELETE /members/{id}':             [ADMIN, { id: '$newcomer' }],
  'POST /members/{id}/repay':         [ADMIN, { body: { expenseIds: ['$expense'] } }],
  'GET /invites':                     [ADMIN],
  'GET /invites/{id}':                [ADMIN],
  'POST /invites':                    [ADMIN, { body: { email: 'new@example.com', name: 'Noor', role: 'admin' } }],
  'POST /invites/{id}/resend':        [ADMIN],
  'DELETE /invites/{id}':             [ADMIN],

  'GET /clients':                     [OFFICE_OR_OWN],
  'GET /clients/{id}':                [OFFICE_OR_OWN],
  'POST /clients':                    [OFFICE, { body: PLACE.client }],
  'PATCH /clients/{id}':              [OFFICE, { body: { notes: 'Has a dog' } }],
  'DELETE /clients/{id}':             [OFFICE],
  'GET /sites':                       [OFFICE_OR_OWN],
  'GET /sites/{id}':                  [OFFICE_OR_OWN],
  'POST /sites':                      [OFFICE, { body: { clientId: '$client', ...PLACE.site } }],
  'PATCH /sites/{id}':                [OFFICE, { body: { access: 'Side gate' } }],
  'DELETE /sites/{id}':               [OFFICE],
  'GET /requests':                    [OFFICE_OR_OWN],
  'GET /requests/{id}':               [OFFICE_OR_OWN],
  'POST /requests':                   [OFFICE_OR_OWN, { body: { clientId: '$client', description: 'No heat' } }],
  'PATCH /requests/{id}':             [OFFICE, { body: { status: 'closed' } }],
  'DELETE /requests/{id}':            [OFFICE],

  'GET /quotes':                      [OFFICE],
  'GET /quotes/{id}':                 [OFFICE],
  'POST /quotes':                     [OFFICE, { body: { clientId: '$client', lines: [QUOTED] } }],
  'PATCH /quotes/{id}':               [OFFICE, { body: { taxRate: 0.1 } }],
  'DELETE /quotes/{id}':              [OFFICE],
  'POST /quotes/{id}/email':          [OFFICE],
  'POST /quotes/{id}/mark-sent':      [OFFICE],
  'GET /quotes/{id}/pdf':             [OFFICE],
  'GET /pdfs/quotes/{id}':            [LINK, { from: 'GET /quotes/{id}/pdf' }],

  'GET /jobs':                        [OFFICE_OR_OWN],
  'GET /jobs/{id}':                   [OFFICE_OR_OWN],
  'POST /jobs':                       [OFFICE, { body: { clientId: '$client', title: 'Boiler' } }],
  'PATCH /jobs/{id}':                 [OFFICE_OR_OWN, { body: { status: 'in_progress' } }],
  'DELETE /jobs/{id}':                [OFFICE],
  'GET /job-lines':                   [OFFICE_OR_OWN],
  'GET /job-lines/{id}':              [OFFICE_OR_OWN],
  'POST /job-lines':                  [OFFICE_OR_OWN, { body: { jobId: '$job', partId: '$part' } }],
  'PATCH /job-lines/{id}':            [OFFICE_OR_OWN, { body: { qty: 2 } }],
  'DELETE /job-lines/{id}':           [OFFICE_OR_OWN],
  'GET /job-notes':                   [OFFICE_OR_OWN],
  'GET /job-notes/{id}':              [OFFICE_OR_OWN],
  'POST /job-notes':                  [OFFICE_OR_OWN, { body: { jobId: '$job', text: 'Done' } }],

  'GET /parts':                       [EVERY_MEMBER],
  'GET /parts/{id}':                  [EVERY_MEMBER],
  'POST /parts':                      [EVERY_MEMBER, { body: { name: 'Ball valve' } }],
  'PATCH /parts/{id}':                [OFFICE, { body: { sku: 'BV-1' } }],
  'POST /parts/{id}/stock':           [OFFICE, { body: { qty: 5 } }],
  'DELETE /parts/{id}':               [OFFICE],
  'POST /barcodes/read':              [EVERY_MEMBER, { file: 'barcode' }],
  'POST /imports':                    [OFFICE, { query: { kind: 'clients' }, file: 'list' }],
  'GET /imports/{id}':                [OWN_IN_OFFICE],
  'PATCH /imports/{id}':              [OWN_IN_OFFICE, { body: { hasHeadings: true } }],
  'POST /imports/{id}/confirm':       [OWN_IN_OFFICE],
  'GET /exports/clients':             [OFFICE],
  'GET /exports/parts':               [OFFICE],
  'GET /exports/clients.csv':         [LINK, { from: 'GET /exports/clients' }],
  'GET /exports/parts.csv':           [LINK, { from: 'GET /exports/parts' }],

  'GET /invoices':                    [ADMIN],
  'GET /invoices/{id}':               [ADMIN],
  'POST /invoices':                   [ADMIN, { body: { jobId: '$job', lines: [QUOTED] } }],
  'PATCH /invoices/{id}':             [ADMIN, { body: { taxRate: 0.1 } }],
  'DELETE /invoices/{id}':            [ADMIN, { status: 422 }],
  'POST /invoices/{id}/refund':       [ADMIN, { id: '$overpaidInvoice', body: CASH }],
  'POST /invoices/{id}/email':        [ADMIN],
  'POST /invoices/{id}/mark-sent':    [ADMIN],
  'POST /invoices/{id}/card-session': [ADMIN, { id: '$cardInvoice' }],
  'GET /invoices/{id}/pdf':           [ADMIN],
  'GET /pdfs/invoices/{id}':          [LINK, { from: 'GET /invoices/{id}/pdf' }],
  'GET /payments':                    [ADMIN],
  'GET /payments/{id}':               [ADMIN],
  'POST /payments':                   [ADMIN, { body: { invoiceId: '$invoice', ...CASH } }],
  'PATCH /payments/{id}':             [ADMIN, { body: { externalRef: 'Slip 7' } }],
  'POST /payments/{id}/reverse':      [ADMIN],
  'DELETE /payments/{id}':            [ADMIN],

  'GET /expenses':                    [ADMIN_OR_OWN],
  'GET /expenses/matches':            [ADMIN_OR_OWN, { query: { search: 'harlow' }, lists: 'expense' }],
  'GET /expenses/{id}':               [ADMIN_OR_OWN],
  'POST /expenses':                   [ADMIN_OR_OWN, { body: { ...EXPENSE, draftId: '$draft' } }],
  'PATCH /expenses/{id}':             [ADMIN_OR_OWN, { body: { notes: 'For the van' } }],
  'DELETE /expenses/{id}':            [ADMIN_OR_OWN],
  'GET /exports/accountant':          [EVERY_MEMBER, { query: { from: '2026-10-01', to: '2026-10-31' } }],
  'GET /exports/accountant.zip':      [LINK, { from: 'GET /exports/accountant' }],
  'GET /drafts':                      [ADMIN_OR_OWN],
  'GET /drafts/{id}':                 [ADMIN_OR_OWN],
  'POST /drafts':                     [ADMIN_OR_OWN, { body: { sourceAttachmentId: '$attachment', docType: 'receipt' } }],
  'PATCH /drafts/{id}':               [ADMIN_OR_OWN, { body: { status: 'discarded' } }],
  'DELETE /drafts/{id}':              [ADMIN_OR_OWN],
  'GET /attachments':                 [ADMIN_OR_OWN],
  'GET /attachments/{id}':            [ADMIN_OR_OWN],
  'POST /attachments':                [OFFICE_OR_OWN, { body: { kind: 'photo', jobId: '$job' }, file: 'photo' }],
  'DELETE /attachments/{id}':         [ADMIN_OR_OWN],
  'GET /files/{id}/{form}/{number}':  [LINK, { from: 'GET /attachments/{id}' }],

  'GET /chat':                        [OWN, { lists: 'chat' }],
  'POST /chat':                       [EVERY_MEMBER, { body: { text: 'What is on today?' } }],
  'GET /chat/examples':               [EVERY_MEMBER],
  'POST /chat/{id}/check':            [OWN],
  'PATCH /chat/{id}':                 [OWN, { body: { closedAs: 'dismissed' } }],
  'DELETE /chat':                     [EVERY_MEMBER],
};

const BUSINESS_DETAILS = ['paymentInstructions', 'paymentTermsDays', 'nextInvoiceNumber'];
const ADMINS_FIELDS = ['markup', 'defaultMarkup', 'isInvoiced', 'userId', ...BUSINESS_DETAILS];
const OFFICE_FIELDS = ['unitCostMinor', 'quoteId', 'taxRates', 'defaultTaxRate', 'labourRateMinor'];

/** Fields that reach the role in no answer, at any depth. */
export const HIDDEN_FIELDS = {
  admin: [],
  dispatcher: ADMINS_FIELDS,
  technician: [...ADMINS_FIELDS, ...OFFICE_FIELDS],
};
