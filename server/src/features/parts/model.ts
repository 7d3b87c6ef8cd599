import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';

export type PartRow = Stored<'parts'>;

export const parts: Resource<PartRow> = {
  name: 'parts',
  collection: 'parts',
  columns: {
    ...authoredColumns,
    name: column.text,
    sku: column.text,
    barcode: column.text,
    unitCostMinor: column.integer,
    unitPriceMinor: column.integer,
    stockQty: column.decimal,
    lowStockQty: column.decimal,
  },
};
