import type { CollectionName } from '@vanclerk/core';
import type { Owned, Resource } from '../../records/resource';
import { attachments } from '../attachments/model';
import { businesses } from '../businesses/model';
import { clients, sites } from '../clients/model';
import { drafts } from '../drafts/model';
import { expenses } from '../expenses/model';
import { invites } from '../invites/model';
import { invoices } from '../invoices/model';
import { jobLines, jobNotes, jobs } from '../jobs/model';
import { members } from '../members/model';
import { parts } from '../parts/model';
import { payments } from '../payments/model';
import { quotes } from '../quotes/model';
import { requests } from '../requests/model';

/** The table behind each of the feed's collections. */
export const RESOURCES: Record<CollectionName, Resource<Owned>> = {
  attachments,
  businesses,
  clients,
  drafts,
  expenses,
  invites,
  invoices,
  jobLines,
  jobNotes,
  jobs,
  members,
  parts,
  payments,
  quotes,
  requests,
  sites,
};
