import {
  QueryTypes,
  Transaction,
  type FindOptions,
  type Model,
  type ModelStatic,
  type Sequelize,
  type WhereOptions,
} from 'sequelize';
import type { Column, Identified, Table } from './table';

export type Where<Row> = WhereOptions<NoInfer<Row>>;

export type Search<Row> = Pick<
  FindOptions,
  'attributes' | 'group' | 'order' | 'limit' | 'lock' | 'replacements'
> & {
  where?: Where<Row>;
};

/** Some of a table's rows. `where` is SQL, with values named as `:name`. */
export interface Lookup<Row> {
  table: Table<Row>;
  where?: string;
  fields?: string[];
}

export type Lookups<Rows extends unknown[]> = { [Index in keyof Rows]: Lookup<Rows[Index]> };

function toRows<Row>(table: Table<Row>, found: object[]): Row[] {
  for (const [name, { read }] of Object.entries<Column>(table.columns)) {
    for (const row of read ? (found as Record<string, unknown>[]) : []) {
      if (row[name] !== null && row[name] !== undefined) {
        row[name] = read?.(row[name] as never);
      }
    }
  }
  return found as Row[];
}

/** Reads and writes any table, on its own or inside one transaction. */
export class Store {
  private readonly sequelize: Sequelize;
  private readonly transaction: Transaction | undefined;

  constructor(sequelize: Sequelize, transaction?: Transaction) {
    this.sequelize = sequelize;
    this.transaction = transaction;
  }

  inTransaction<Result>(work: (store: Store) => Promise<Result>): Promise<Result> {
    return this.sequelize.transaction(transaction => work(new Store(this.sequelize, transaction)));
  }

  /** Every query of `work` sees the database as it was at the first. */
  inSnapshot<Result>(work: (store: Store) => Promise<Result>): Promise<Result> {
    return this.sequelize.transaction(
      { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ },
      transaction => work(new Store(this.sequelize, transaction)),
    );
  }

  async findAll<Row extends Identified>(table: Table<Row>, search: Search<Row> = {}) {
    const { transaction } = this;
    return toRows(table, await this.model(table).findAll({ ...search, raw: true, transaction }));
  }

  async findOne<Row extends Identified>(table: Table<Row>, where: Where<Row>) {
    const [row] = await this.findAll(table, { where, limit: 1 });
    return row;
  }

  /** Each lookup's rows, from one statement. A round trip costs far more than a small search. */
  async findTogether<Rows extends unknown[]>(
    lookups: [...Lookups<Rows>],
    replacements: Record<string, unknown>,
  ) {
    const selects = lookups.map(({ table, where = true, fields }, index) => {
      const attributes = this.model(table).getAttributes();
      const columns = (fields ?? Object.keys(table.columns)).map(
        name => `"${attributes[name]?.field}" AS "${name}"`,
      );
      return `SELECT ${index} AS lookup, to_json(found) AS record
        FROM (SELECT ${columns.join()} FROM ${table.name} WHERE ${where}) AS found`;
    });
    const found = await this.sequelize.query<{ lookup: number; record: object }>(
      selects.join(' UNION ALL '),
      { replacements, type: QueryTypes.SELECT, transaction: this.transaction },
    );
    const recordsOf = (index: number) =>
      found.filter(({ lookup }) => lookup === index).map(({ record }) => record);
    return lookups.map(({ table }, index) => toRows(table, recordsOf(index))) as {
      [Index in keyof Rows]: Rows[Index][];
    };
  }

  count<Row extends Identified>(table: Table<Row>, where: Where<Row>): Promise<number> {
    return this.model(table).count({ where, transaction: this.transaction });
  }

  async insert<Row extends Identified>(table: Table<Row>, rows: NoInfer<Row>[]): Promise<void> {
    await this.model(table).bulkCreate(rows as never[], {
      returning: false,
      transaction: this.transaction,
    });
  }

  /** Returns the rows as they are afterwards. */
  async update<Row extends Identified>(
    table: Table<Row>,
    where: Where<Row>,
    values: Partial<NoInfer<Row>>,
  ): Promise<Row[]> {
    const options = { where, returning: true as const, transaction: this.transaction };
    const [, updated = []] = await this.model(table).update(values, options);
    return toRows(
      table,
      updated.map(row => row.dataValues),
    );
  }

  /** Writes whole rows over those with their ids, in one statement. */
  async replace<Row extends Identified>(table: Table<Row>, rows: NoInfer<Row>[]): Promise<void> {
    await this.model(table).bulkCreate(rows as never[], {
      updateOnDuplicate: Object.keys(table.columns),
      returning: false,
      transaction: this.transaction,
    });
  }

  async remove<Row extends Identified>(table: Table<Row>, where: Where<Row>): Promise<void> {
    await this.model(table).destroy({ where, transaction: this.transaction });
  }

  /** For what a model can't say. Values are bound by `$name`. */
  query<Row extends object>(sql: string, bind?: Record<string, unknown>): Promise<Row[]> {
    const { transaction } = this;
    return this.sequelize.query<Row>(sql, { bind, type: QueryTypes.SELECT, transaction });
  }

  private model<Row>({ name, columns }: Table<Row>): ModelStatic<Model> {
    if (this.sequelize.isDefined(name)) {
      return this.sequelize.model(name);
    }
    const attributes = Object.entries<Column>(columns).map(([key, { type }]) => [
      key,
      { type, primaryKey: key === 'id' },
    ]);
    return this.sequelize.define(name, Object.fromEntries(attributes), {
      tableName: name,
      underscored: true,
      timestamps: false,
    });
  }
}
