import { randomUUID } from 'node:crypto';
import { notFound, type CollectionName, type Instant } from '@vanclerk/core';
import { Op } from 'sequelize';
import type { Lookups, Search, Store, Where } from '../database/store';
import type { Identified, Table } from '../database/table';
import type { Owned } from './resource';

type OwnedTable<Row extends Owned> = Table<Row> & { collection?: CollectionName };

export type NewRow<Row extends Owned> = Omit<NoInfer<Row>, keyof Owned> & {
  id?: string;
  createdAt?: Instant;
};

/**
 * The only way in which features reach the database. It never leaves its business, and it notes
 * each record that it changes for the feed.
 */
export class BusinessStore {
  readonly changed = new Map<CollectionName, Set<string>>();
  /** Records that have been found one at a time, and so need no second look to be known. */
  readonly found = new Set<string>();
  private readonly store: Store;
  private readonly businessId: string;
  private readonly now: Instant;

  constructor(store: Store, businessId: string, now: Instant) {
    this.store = store;
    this.businessId = businessId;
    this.now = now;
  }

  async findAll<Row extends Owned>(table: OwnedTable<Row>, search: Search<Row> = {}) {
    const rows = await this.store.findAll(table, { ...search, where: this.scoped(search.where) });
    const [only, another] = rows;
    if (only && !another && table.collection) {
      this.found.add(only.id);
    }
    return rows;
  }

  async findOne<Row extends Owned>(table: Table<Row>, where: Where<Row>) {
    const [row] = await this.findAll(table, { where, limit: 1 });
    return row;
  }

  findTogether<Rows extends unknown[]>(
    lookups: [...Lookups<Rows>],
    values: Record<string, unknown>,
  ) {
    const scoped = lookups.map(({ where = true, ...lookup }) => ({
      ...lookup,
      where: `business_id = :businessId AND (${where})`,
    })) as [...Lookups<Rows>];
    return this.store.findTogether<Rows>(scoped, { ...values, businessId: this.businessId });
  }

  /** Whoever asks. `findVisible` is for an id that a member named. */
  async get<Row extends Owned>(table: Table<Row>, id: string): Promise<Row> {
    return (await this.findOne(table, { id } as Where<Row>)) ?? Promise.reject(notFound());
  }

  count<Row extends Owned>(table: Table<Row>, where?: Where<Row>): Promise<number> {
    return this.store.count(table, this.scoped(where));
  }

  async create<Row extends Owned>(table: OwnedTable<Row>, values: NewRow<Row>): Promise<Row> {
    const [row] = await this.createMany(table, [values]);
    return row as Row;
  }

  async createMany<Row extends Owned>(table: OwnedTable<Row>, all: NewRow<Row>[]): Promise<Row[]> {
    const { businessId, now } = this;
    const rows = all.map(
      ({ id = randomUUID(), createdAt = now, ...values }) =>
        Object.assign(values, { id, businessId, createdAt }) as Owned as Row,
    );
    await this.store.insert(table, rows);
    return this.stamp(table, rows);
  }

  async update<Row extends Owned>(
    table: OwnedTable<Row>,
    id: string,
    values: Partial<NoInfer<Row>>,
  ) {
    const [row] = await this.updateWhere(table, { id } as Where<Row>, values);
    return row ?? this.get(table, id);
  }

  async updateWhere<Row extends Owned>(
    table: OwnedTable<Row>,
    where: Where<Row>,
    values: Partial<NoInfer<Row>>,
  ): Promise<Row[]> {
    return this.stamp(table, await this.store.update(table, this.scoped(where), values));
  }

  /** Saves many changed rows at once. They must have been read in this same write. */
  async replaceMany<Row extends Owned>(table: OwnedTable<Row>, rows: NoInfer<Row>[]) {
    await this.store.replace(table, rows);
    return this.stamp(table, rows);
  }

  async remove<Row extends Owned>(table: OwnedTable<Row>, id: string): Promise<void> {
    await this.removeWhere(table, { id } as Where<Row>);
  }

  /** Returns the rows that it removed. */
  async removeWhere<Row extends Owned>(table: OwnedTable<Row>, where: Where<Row>): Promise<Row[]> {
    const rows = await this.findAll(table, { where });
    await this.store.remove(table, this.scoped(where));
    return this.stamp(table, rows);
  }

  /** Sends rows through the feed again. Call it when who may see them has changed. */
  stamp<Row extends Identified>(
    { collection }: { name: string; collection?: CollectionName },
    rows: Row[],
  ): Row[] {
    if (collection && rows.length > 0) {
      const ids = this.changed.get(collection) ?? new Set();
      rows.forEach(row => ids.add(row.id));
      this.changed.set(collection, ids);
    }
    return rows;
  }

  /** `$businessId` is bound too, and the SQL must use it. */
  query<Row extends object>(sql: string, bind: Record<string, unknown> = {}): Promise<Row[]> {
    return this.store.query(sql, { ...bind, businessId: this.businessId });
  }

  private scoped<Row>(where: Where<Row> = {}) {
    return { [Op.and]: [{ businessId: this.businessId }, where] } as Where<Row>;
  }
}
