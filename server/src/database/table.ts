import { DataTypes, type DataType } from 'sequelize';

export interface Column {
  type: DataType;
  /** Turns what the driver returns into what the record holds. */
  read?(value: never): unknown;
}

export const column = {
  id: { type: DataTypes.UUID },
  ids: { type: DataTypes.ARRAY(DataTypes.UUID) },
  text: { type: DataTypes.TEXT },
  flag: { type: DataTypes.BOOLEAN },
  json: { type: DataTypes.JSONB },
  date: { type: DataTypes.DATEONLY },
  instant: { type: DataTypes.DATE, read: (value: Date | string) => new Date(value).toISOString() },
  // The driver returns these two as strings. The limits keep them within a safe number.
  integer: { type: DataTypes.BIGINT, read: Number },
  decimal: { type: DataTypes.DECIMAL, read: Number },
} satisfies Record<string, Column>;

export interface Identified {
  id: string;
}

/** A model whose rows are plain objects, so that the rules in `core` apply to them as they are. */
export interface Table<Row> {
  name: string;
  columns: Record<keyof Row, Column>;
  /** Never set. It carries the row's type. */
  row?: Row;
}
