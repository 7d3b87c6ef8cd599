import type * as z from 'zod';
import { can, type Permission, type Role } from '../rules/permissions';
import { Refusal } from '../rules/refusal';
import { attachmentSchema } from './attachment';
import { businessSchema } from './business';
import { clientSchema } from './client';
import { draftSchema } from './draft';
import { expenseSchema } from './expense';
import { inviteSchema } from './invite';
import { invoiceSchema } from './invoice';
import { jobSchema } from './job';
import { jobLineSchema } from './jobLine';
import { jobNoteSchema } from './jobNote';
import { memberSchema } from './member';
import { partSchema } from './part';
import { paymentSchema } from './payment';
import { quoteSchema } from './quote';
import { requestSchema } from './request';
import { siteSchema } from './site';

interface Access {
  schema: z.ZodObject;
  /** What it takes to see a record. */
  read: Permission;
  /** Fields that take more to see, or to set. */
  hidden?: Record<string, Permission>;
  /** Fields that take more to set than the route itself does. */
  guarded?: Record<string, Permission>;
}

/** Every kind of record that a business holds and a device keeps. */
export const COLLECTIONS = {
  businesses: {
    schema: businessSchema,
    read: 'business.read',
    hidden: {
      defaultTaxRate: 'business.rates',
      taxRates: 'business.rates',
      labourRateMinor: 'business.rates',
      defaultMarkup: 'margins.manage',
      address: 'business.manage',
      phone: 'business.manage',
      email: 'business.manage',
      taxNumber: 'business.manage',
      logoAttachmentId: 'business.manage',
      paymentInstructions: 'business.manage',
      paymentTermsDays: 'business.manage',
      nextQuoteNumber: 'business.manage',
      nextJobNumber: 'business.manage',
      nextInvoiceNumber: 'business.manage',
      takesCards: 'business.manage',
    },
  },
  members: {
    schema: memberSchema,
    read: 'team.read',
    hidden: { email: 'team.manage', userId: 'team.manage' },
    guarded: { role: 'team.manage' },
  },
  invites: { schema: inviteSchema, read: 'team.manage' },
  clients: { schema: clientSchema, read: 'clients.read' },
  sites: { schema: siteSchema, read: 'clients.read' },
  requests: { schema: requestSchema, read: 'requests.read' },
  quotes: { schema: quoteSchema, read: 'quotes.manage' },
  jobs: {
    schema: jobSchema,
    read: 'jobs.read',
    hidden: { quoteId: 'quotes.manage', isInvoiced: 'invoices.manage' },
    guarded: {
      clientId: 'jobs.write',
      client: 'jobs.write',
      siteId: 'jobs.write',
      site: 'jobs.write',
      title: 'jobs.write',
      assigneeIds: 'jobs.write',
      start: 'jobs.write',
      end: 'jobs.write',
      preferredDate: 'jobs.write',
      plannedMinutes: 'jobs.write',
      notes: 'jobs.write',
      orderReference: 'jobs.write',
    },
  },
  jobLines: {
    schema: jobLineSchema,
    read: 'jobs.read',
    hidden: { unitCostMinor: 'parts.write' },
    guarded: { unitPriceMinor: 'jobs.write', billing: 'jobs.write' },
  },
  jobNotes: { schema: jobNoteSchema, read: 'jobs.read' },
  parts: {
    schema: partSchema,
    read: 'parts.read',
    hidden: { unitCostMinor: 'parts.write' },
    guarded: { unitPriceMinor: 'parts.write' },
  },
  invoices: { schema: invoiceSchema, read: 'invoices.manage' },
  payments: { schema: paymentSchema, read: 'invoices.manage' },
  attachments: { schema: attachmentSchema, read: 'attachments.manage' },
  drafts: { schema: draftSchema, read: 'drafts.manage' },
  expenses: {
    schema: expenseSchema,
    read: 'expenses.manage',
    hidden: { markup: 'margins.manage' },
    guarded: { repaidAt: 'expenses.repay' },
  },
} as const satisfies Record<string, Access>;

type Collections = typeof COLLECTIONS;

export type CollectionName = keyof Collections;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

/** A record with all its fields, as the server holds it. */
export type Whole<Name extends CollectionName> = z.output<Collections[Name]['schema']>;

type Hiding<Full, Hidden> = Omit<Full, keyof Hidden> &
  Partial<Pick<Full, keyof Hidden & keyof Full>>;

/** Each record as a member gets it: the fields that their role may not see are absent. */
export type Records = {
  [Name in CollectionName]: Collections[Name] extends { hidden: infer Hidden }
    ? Hiding<Whole<Name>, Hidden>
    : Whole<Name>;
};

export type Business = Records['businesses'];
export type Member = Records['members'];
export type Invite = Records['invites'];
export type Client = Records['clients'];
export type Site = Records['sites'];
export type ServiceRequest = Records['requests'];
export type Quote = Records['quotes'];
export type Job = Records['jobs'];
export type JobLine = Records['jobLines'];
export type JobNote = Records['jobNotes'];
export type Part = Records['parts'];
export type Invoice = Records['invoices'];
export type Payment = Records['payments'];
export type Attachment = Records['attachments'];
export type Draft = Records['drafts'];
export type Expense = Records['expenses'];

const fieldsDenied = (role: Role, needs: Record<string, Permission> = {}) =>
  Object.entries(needs).flatMap(([name, permission]) => (can(role, permission) ? [] : [name]));

export function visibleFields(role: Role, collection: CollectionName): string[] {
  const { schema, hidden }: Access = COLLECTIONS[collection];
  const denied = fieldsDenied(role, hidden);
  return Object.keys(schema.shape).filter(name => !denied.includes(name));
}

/** A field that the role may not set is refused, not ignored. */
export function assertMaySet(role: Role, collection: CollectionName, input: object): void {
  const { hidden, guarded }: Access = COLLECTIONS[collection];
  const refused = fieldsDenied(role, { ...hidden, ...guarded }).filter(name => name in input);
  if (refused.length > 0) {
    const fields = Object.fromEntries(
      refused.map(name => [name, { key: 'errors.forbidden' } as const]),
    );
    throw new Refusal('forbidden', 'errors.forbidden', { fields });
  }
}

/** Where a collection's routes are: `/expenses`, `/job-lines`. */
export const pathOf = (collection: CollectionName) =>
  `/${collection.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`;
