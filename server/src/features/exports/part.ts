import {
  instantsOfPeriod,
  type ExportPeriod,
  type Format,
  type Permission,
  type Translate,
} from '@vanclerk/core';
import { Op } from 'sequelize';
import type { Where } from '../../database/store';
import type { MemberContext } from '../../records/context';
import type { Owned, Resource } from '../../records/resource';
import { listVisible } from '../../records/visibility';
import type { CsvCell } from './csv';
import type { ZipEntry } from './zip';

const ROWS_A_BATCH = 500;

export interface ExportContext extends MemberContext {
  period: ExportPeriod;
  t: Translate;
  format: Format;
}

/** What one kind of record adds to the accountant's ZIP, for members who have the permission. */
export interface ExportPart {
  permission: Permission;
  entries(context: ExportContext): AsyncIterable<ZipEntry> | Iterable<ZipEntry>;
}

/**
 * `facts` is what a line says beyond its record. The two stay apart because V8 gives each copy
 * of a record with more fields a hidden class of its own, which is 4 kB of lasting garbage a line.
 */
export type Column<Row, Facts> = [title: string, cellOf: (row: Row, facts: Facts) => CsvCell];

export const headerOf = <Row, Facts>(columns: Column<Row, Facts>[]) =>
  columns.map(([title]) => title);

export const lineOf = <Row, Facts>(columns: Column<Row, Facts>[], row: Row, facts: Facts) =>
  columns.map(([, cellOf]) => cellOf(row, facts));

/** The condition on a column of calendar dates. */
export const datesIn = ({ period }: ExportContext) => ({ [Op.between]: [period.from, period.to] });

/** The condition on a column of instants. */
export function instantsIn({ period, business }: ExportContext) {
  const { start, end } = instantsOfPeriod(period, business.timeZone);
  return { [Op.gte]: start, [Op.lt]: end };
}

/** The rows that the member may see, a batch at a time, in the order of a column that is never null. */
export async function* visibleBatches<Row extends Owned>(
  context: MemberContext,
  resource: Resource<Row>,
  orderedBy: keyof Row & string,
  where: Where<Row>,
): AsyncGenerator<Row[]> {
  let after = {};
  for (;;) {
    const rows = await listVisible(context, resource, {
      where: { [Op.and]: [where, after] },
      order: [orderedBy, 'id'],
      limit: ROWS_A_BATCH,
    });
    const last = rows.at(-1);
    if (!last) {
      return;
    }
    yield rows;
    after = {
      [orderedBy]: { [Op.gte]: last[orderedBy] },
      [Op.or]: [{ [orderedBy]: { [Op.gt]: last[orderedBy] } }, { id: { [Op.gt]: last.id } }],
    };
  }
}

/** The records that a batch names, by id, as far as the member may see them. */
export async function visibleById<Row extends Owned>(
  context: MemberContext,
  resource: Resource<Row>,
  ids: (string | null)[],
): Promise<Map<string | null, Row>> {
  const where = { id: [...new Set(ids)].filter(id => id !== null) } as Where<Row>;
  const rows = await listVisible(context, resource, { where });
  return new Map(rows.map(row => [row.id, row]));
}
