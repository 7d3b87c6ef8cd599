import { checkSendable, datesOnIssue, settlementOf, type Particulars } from '@vanclerk/core';
import { todayOf, type BusinessContext } from '../../records/context';
import { clients, sites } from '../clients/model';
import { jobs, type JobRow } from '../jobs/model';
import { invoices, type InvoiceRow } from './model';

type Party = Particulars['client'];

const partyOf = (
  { name, phone, email, taxNumber }: Omit<Party, 'address'>,
  address: string | null,
) => ({
  name,
  address,
  phone,
  email,
  taxNumber,
});

/** The particulars that a quote has too, as they are now. */
export async function partiesAndTax(
  { store, business }: BusinessContext,
  { clientId, taxRate }: Pick<InvoiceRow, 'clientId' | 'taxRate'>,
  siteAddress: string | null,
) {
  const client = await store.get(clients, clientId);
  const rates = business.taxRates.filter(({ rate }) => rate === taxRate);
  const tax = rates.find(({ isDefault }) => isDefault) ?? rates[0];
  return {
    business: partyOf(business, business.address),
    client: partyOf(client, client.billingAddress ?? siteAddress),
    logoAttachmentId: business.logoAttachmentId,
    language: client.language ?? business.locale,
    country: business.country,
    currency: business.currency,
    taxWording: tax?.wording ?? null,
  };
}

async function currentParticulars(
  context: BusinessContext,
  invoice: InvoiceRow,
  job: JobRow,
): Promise<Particulars> {
  const { store, business } = context;
  const site = await store.get(sites, job.siteId);
  const replaced = invoice.replacesId ? await store.get(invoices, invoice.replacesId) : undefined;
  return {
    ...(await partiesAndTax(context, invoice, site.address)),
    siteAddress: site.address,
    jobNumber: job.number,
    jobTitle: job.title,
    orderReference: job.orderReference,
    replacesNumber: replaced?.number ?? null,
    paymentInstructions: business.paymentInstructions,
  };
}

/** The dates and particulars that a draft would be frozen with now. It changes nothing. */
export async function detailsOnIssue(context: BusinessContext, draft: InvoiceRow) {
  const job = await context.store.get(jobs, draft.jobId);
  return {
    ...datesOnIssue(draft, { job, business: context.business }, todayOf(context)),
    particulars: await currentParticulars(context, draft, job),
  };
}

/** Freezes a draft with all that its PDF needs. Any other invoice stays as it is. */
export async function issueInvoice(context: BusinessContext, invoice: InvoiceRow) {
  if (invoice.status !== 'draft') {
    return invoice;
  }
  return context.store.update(invoices, invoice.id, {
    ...(await detailsOnIssue(context, invoice)),
    ...settlementOf({ ...invoice, status: 'sent' }, []),
  });
}

/** Checks that the client may have it, freezes it, and notes when it first went out. */
export async function sendInvoice(context: BusinessContext, invoice: InvoiceRow) {
  checkSendable(invoice);
  const issued = await issueInvoice(context, invoice);
  return issued.sentAt
    ? issued
    : context.store.update(invoices, issued.id, { sentAt: context.now });
}
