import type { Import } from '@vanclerk/core';
import { column, type Table } from '../../database/table';
import { authoredColumns, type Owned } from '../../records/resource';

export type ImportRow = Import & Owned;

export const imports: Table<ImportRow> = {
  name: 'imports',
  columns: {
    ...authoredColumns,
    kind: column.text,
    status: column.text,
    hasHeadings: column.flag,
    columns: column.json,
    progress: column.decimal,
    counts: column.json,
  },
};

export const NOTHING_YET: Import['counts'] = { new: 0, changed: 0, same: 0, bad: 0 };

/** Where the file's rows are kept. */
export const sheetKey = ({ businessId, id }: Pick<ImportRow, 'businessId' | 'id'>) =>
  `${businessId}/imports/${id}.json`;
