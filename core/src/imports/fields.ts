import type { Permission } from '../rules/permissions';

export const IMPORT_KINDS = ['clients', 'parts'] as const;

export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_PERMISSIONS: Record<ImportKind, Permission> = {
  clients: 'clients.write',
  parts: 'parts.write',
};

/** What a column of a file can hold. */
export const IMPORT_FIELDS = {
  clients: [
    'name',
    'company',
    'firstName',
    'lastName',
    'email',
    'phone',
    'mobile',
    'address',
    'houseNumber',
    'address2',
    'postcode',
    'city',
    'region',
    'contactName',
    'contactPhone',
    'access',
    'billingAddress',
    'taxNumber',
    'language',
    'notes',
    'archived',
  ],
  parts: ['name', 'sku', 'barcode', 'unitCostMinor', 'unitPriceMinor', 'stockQty', 'lowStockQty'],
} as const;

export type ImportField<Kind extends ImportKind = ImportKind> =
  (typeof IMPORT_FIELDS)[Kind][number];

/** For each column of a file, the field that it fills. Null leaves the column out. */
export type ImportColumns = (ImportField | null)[];

const IDENTIFYING: ImportField[] = ['name', 'company', 'firstName', 'lastName', 'sku', 'barcode'];

/** Whether some column says which client or part a row is about. */
export const identifiesRows = (columns: ImportColumns) =>
  IDENTIFYING.some(name => columns.includes(name));
