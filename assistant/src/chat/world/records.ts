import type { Records } from '@vanclerk/core';

/** What the chat keeps of each record between messages. Anything else it looks up when it needs it. */
// prettier-ignore
export const WORLD_FIELDS = {
  members: ['id', 'name', 'active'],
  clients: ['id', 'name', 'phone', 'email', 'archived'],
  sites: ['id', 'clientId', 'address'],
  requests: ['id', 'clientId', 'siteId', 'description', 'status'],
  quotes: ['id', 'number', 'clientId', 'status', 'totalMinor', 'validUntil'],
  jobs: [
    'id', 'number', 'clientId', 'siteId', 'title', 'status', 'assigneeIds', 'start', 'end',
    'plannedMinutes', 'quoteId', 'isInvoiced',
  ],
  invoices: ['id', 'number', 'jobId', 'clientId', 'status', 'totalMinor', 'paidMinor', 'dueDate'],
  parts: [
    'id', 'name', 'sku', 'barcode', 'unitCostMinor', 'unitPriceMinor', 'stockQty', 'lowStockQty',
  ],
} as const satisfies { [Name in keyof Records]?: readonly (keyof Records[Name])[] };

export type WorldCollection = keyof typeof WORLD_FIELDS;

export const WORLD_COLLECTIONS = Object.keys(WORLD_FIELDS) as WorldCollection[];

export type Known = {
  [Name in WorldCollection]: { id: string } & Pick<
    Records[Name],
    (typeof WORLD_FIELDS)[Name][number] & keyof Records[Name]
  >;
};
