import type { CollectionName } from '@vanclerk/core';
import { column } from '../../database/table';
import { ownedColumns, type Resource, type Stored } from '../../records/resource';

export interface BusinessRow extends Stored<'businesses'> {
  /** The last number given to a change in the feed. */
  sequence: number;
  /** The same for each collection, so that a sync looks only at those with news. */
  latestChanges: Partial<Record<CollectionName, number>>;
  lastWriteId: string | null;
}

export const businesses: Resource<BusinessRow> = {
  name: 'businesses',
  collection: 'businesses',
  columns: {
    ...ownedColumns,
    name: column.text,
    currency: column.text,
    locale: column.text,
    country: column.text,
    timeZone: column.text,
    reclaimsTax: column.flag,
    expenseCategories: column.json,
    defaultTaxRate: column.decimal,
    taxRates: column.json,
    labourRateMinor: column.integer,
    defaultMarkup: column.decimal,
    address: column.text,
    phone: column.text,
    email: column.text,
    taxNumber: column.text,
    logoAttachmentId: column.id,
    paymentInstructions: column.text,
    paymentTermsDays: column.integer,
    nextQuoteNumber: column.integer,
    nextJobNumber: column.integer,
    nextInvoiceNumber: column.integer,
    takesCards: column.flag,
    sequence: column.integer,
    latestChanges: column.json,
    lastWriteId: column.id,
  },
};
