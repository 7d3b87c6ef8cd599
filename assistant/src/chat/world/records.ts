import { pick, type Records } from '@vanclerk/core';
import { remember } from '../remember';

/** What the chat keeps of each record between messages. Anything else it looks up when it needs it. */
// prettier-ignore
export const WORLD_FIELDS = {
  members: ['id', 'name', 'active'],
  clients: ['id', 'name', 'phone', 'email', 'archived'],
  sites: ['id', 'clientId', 'address'],
  requests: ['id', 'clientId', 'siteId', 'description', 'status'],
  quotes: ['id', 'number', 'requestId', 'clientId', 'siteId', 'status', 'totalMinor'],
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

/** Fields whose values many records have in common. */
const REPEATED = ['clientId', 'siteId', 'assigneeIds', 'title', 'status', 'dueDate'];

/** Gives records only the chat's fields, and holds a value that they have in common once. */
export function trimmerFor(name: WorldCollection) {
  const repeated = WORLD_FIELDS[name]
    .filter(field => REPEATED.includes(field))
    .map(field => ({ field, seen: new Map<string, unknown>() }));
  return (record: object) => {
    const item = pick(record as Record<string, unknown>, WORLD_FIELDS[name]);
    for (const { field, seen } of repeated) {
      item[field] = remember(seen, String(item[field]), () => item[field]);
    }
    return item as Known[WorldCollection];
  };
}
