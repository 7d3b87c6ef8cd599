import type { Format, ImportField, ImportOutcome, ImportValues } from '@vanclerk/core';
import type { BusinessContext } from '../../records/context';
import type { Identity } from './lookup';

/** One row's filled cells. */
export type Cells = Partial<Record<ImportField, string>>;

/** What importing one client or part comes to. */
export interface Step {
  outcome: ImportOutcome;
  values: ImportValues;
  /** What the fields that change hold now. */
  before: ImportValues;
}

/** Some items of a file, held against what the business has at one moment. */
export interface Plan<Item> {
  /** Throws a refusal for an item that can't be imported. */
  add(item: Item): Step;
  /** Only in the write in which the plan was made. */
  save(createdBy: string): Promise<void>;
}

/**
 * All that differs between importing clients and importing parts. For each row, write
 * `{ id, ...row }`: V8 gives every `{ ...row, id }` a hidden class of its own, which lingers.
 */
export interface Importer<Item> {
  identity: Identity<Item>;
  /** Gives what reads one row, and throws a refusal for a bad one. */
  reader(format: Format, column: (name: ImportField) => string[]): (cells: Cells) => Item;
  /** Folds a row into an earlier one about the same record. Without this, such a row is bad. */
  join?(earlier: Item, item: Item): void;
  plan(context: BusinessContext, items: Item[]): Promise<Plan<Item>>;
}

/** What `current` holds in the fields that `wanted` would change. */
export function valuesReplaced<Values extends object>(current: Values, wanted: Partial<Values>) {
  const names = Object.keys(wanted) as (keyof Values)[];
  const replaced = names.filter(name => wanted[name] !== current[name]);
  return Object.fromEntries(replaced.map(name => [name, current[name]])) as Partial<Values>;
}

export const isEmpty = (values: object) => Object.keys(values).length === 0;

/** SQL for a column that holds one of `:list`, in any letter case. */
export const isAmong = (column: string, list: string) =>
  `lower(${column}) = ANY (ARRAY(SELECT lower(unnest(ARRAY[:${list}]::text[]))))`;
