import {
  barcodeSpellings,
  barcodeTaken,
  clientPatchSchema,
  fold,
  newClientSchema,
  newPartSchema,
  partPatchSchema,
  type PartPatch,
} from '@vanclerk/core';
import type { Talk } from '../talk';
import { codeOf, termsOf } from '../world/nameIndex';
import { creating, opening, row, updating, type Proposer } from './action';

// prettier-ignore
const FIELDS = [
  'name', 'phone', 'email', 'sku', 'barcode', 'unitCostMinor', 'unitPriceMinor', 'stockQty',
] as const;

type Details = Partial<Record<(typeof FIELDS)[number], string | number | null>>;

function rowsOf({ t, format }: Talk, values: Details, record: Details = {}) {
  return FIELDS.map(name => {
    const [after, before] = [values[name], record[name]].map(value =>
      typeof value !== 'number'
        ? value
        : name === 'stockQty'
          ? format.quantity(value)
          : format.money(value),
    );
    return after && row(t(`replies.fields.${name}`), after, before);
  });
}

function namesakeWarnings({ t, world }: Talk, collection: 'clients' | 'parts', name: string) {
  const shelf = world[collection];
  const ids = [...shelf.names.idsWith(name.split(' ').flatMap(termsOf)[0] ?? '')];
  const isTaken = ids.some(id => fold(shelf.get(id)?.name ?? '') === fold(name));
  return isTaken ? [t('replies.warnings.namesake', { name })] : [];
}

function checkBarcode({ world: { parts } }: Talk, { barcode }: PartPatch): void {
  const ids = (barcode ? barcodeSpellings(barcode) : []).flatMap(code => [
    ...parts.names.idsWith(codeOf(code)),
  ]);
  const holder = ids.map(id => parts.get(id)).find(one => one?.barcode);
  if (holder) {
    throw barcodeTaken(holder);
  }
}

export const newClient: Proposer<'newClient'> = (talk, { values }) => {
  const { write, id } = creating(talk, 'clients', newClientSchema, values);
  const [site] = values.sites ?? [];
  return {
    ...write,
    title: values.name,
    rows: [...rowsOf(talk, values), site && row(talk.t('replies.fields.site'), site.address)],
    warnings: namesakeWarnings(talk, 'clients', values.name),
    opens: opening('clients', { id }),
  };
};

export const client: Proposer<'client'> = (talk, { record, values }) => ({
  ...updating(talk, 'clients', clientPatchSchema, record, values),
  title: record.name,
  rows: rowsOf(talk, values, record),
});

export const newPart: Proposer<'newPart'> = (talk, { values }) => {
  const { write, id } = creating(talk, 'parts', newPartSchema, values);
  checkBarcode(talk, values);
  return {
    ...write,
    title: values.name,
    rows: rowsOf(talk, values),
    warnings: namesakeWarnings(talk, 'parts', values.name),
    opens: opening('parts', { id }),
  };
};

export const part: Proposer<'part'> = (talk, { record, values }) => ({
  ...updating(talk, 'parts', partPatchSchema, record, values),
  title: record.name,
  detail: record.sku ?? undefined,
  rows: rowsOf(talk, values, record),
});
