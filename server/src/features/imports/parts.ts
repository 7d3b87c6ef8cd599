import {
  barcodeSpellings,
  canonicalBarcode,
  currencyExponent,
  invalid,
  PART_DEFAULTS,
  partPatchSchema,
  Refusal,
  toMinor,
  validate,
  type NewPart,
  type PartPatch,
} from '@vanclerk/core';
import { literal } from 'sequelize';
import type { BusinessContext } from '../../records/context';
import { priceUsedLines } from '../parts/actions';
import { parts, type PartRow } from '../parts/model';
import { isAmong, isEmpty, valuesReplaced, type Importer } from './importer';
import { ANY, Lookup, type Identity } from './lookup';
import { marksIn, numberIn } from './numbers';

const NUMBERS = ['unitCostMinor', 'unitPriceMinor', 'stockQty', 'lowStockQty'] as const;

/** What Excel makes of a long code that it took for a number. The digits are gone for good. */
const ROUNDED_BY_EXCEL = /^\d(?:[.,]\d+)?E\+\d+$/i;

const codesOf = ({ name, sku, barcode }: PartPatch) => ({
  name: name?.toLowerCase() ?? '',
  sku: sku?.toLowerCase() ?? '',
  barcode: canonicalBarcode(barcode ?? ''),
});

/** By barcode, then by SKU, then by name; but never a part that has another barcode or SKU. */
const identity: Identity<PartPatch> = {
  keysOf(part) {
    const { name, sku, barcode } = codesOf(part);
    const byWords = (barcode ? [ANY] : [ANY, '']).flatMap(code => [
      ...(name ? [sku, ANY].map(one => [code, one, name]) : []),
      ...(sku ? [[code, sku, ANY]] : []),
    ]);
    return barcode ? [[barcode], ...byWords] : byWords;
  },
  searchesFor(row) {
    const { name, sku, barcode } = codesOf(row);
    const code = barcode ? '' : ANY;
    const exact = [[barcode], [code, sku, name]];
    return sku ? [...exact, [code, sku, ANY], [code, '', name]] : [...exact, [code, ANY, name]];
  },
};

async function partsNamedBy({ store }: BusinessContext, rows: PartPatch[]) {
  const found = await store.findAll(parts, {
    where: literal(`(
      barcode = ANY (ARRAY[:barcodes]::text[]) OR ${isAmong('sku', 'skus')}
      OR ${isAmong('name', 'bareNames')} OR (lower(sku) IS NULL AND ${isAmong('name', 'names')}))`),
    replacements: {
      barcodes: rows.flatMap(row => (row.barcode ? barcodeSpellings(row.barcode) : [])),
      skus: rows.flatMap(row => row.sku ?? []),
      names: rows.flatMap(row => row.name ?? []),
      bareNames: rows.flatMap(row => (row.sku ? [] : (row.name ?? []))),
    },
  });
  const lookup = new Lookup<PartPatch, PartRow>(identity);
  found.forEach(part => lookup.add(part, part));
  return lookup;
}

export const partImporter: Importer<PartPatch> = {
  identity,

  reader({ currency, decimalMark }, column) {
    const marks = NUMBERS.map(name => marksIn(column(name)));
    const numberColumns = NUMBERS.map((name, index) => ({
      name,
      isAmount: name.endsWith('Minor'),
      shown: marks[index]?.length ? marks[index] : [...new Set(marks.flat())],
    }));

    return cells => {
      const values: Record<string, unknown> = { ...cells };
      for (const name of ['barcode', 'sku'] as const) {
        if (ROUNDED_BY_EXCEL.test(cells[name] ?? '')) {
          throw invalid(name, 'imports.problems.rounded');
        }
      }
      for (const { name, isAmount, shown } of numberColumns) {
        const decimals = isAmount ? currencyExponent(currency) : 3;
        const value = cells[name] && numberIn(cells[name], { shown, local: decimalMark, decimals });
        if (value === 'ambiguous') {
          throw invalid(name, 'imports.problems.ambiguous');
        }
        if (typeof value === 'number') {
          values[name] = isAmount && !Number.isNaN(value) ? toMinor(value, currency) : value;
        }
      }
      return validate(partPatchSchema, values);
    };
  },

  async plan(context, rows) {
    const existing = await partsNamedBy(context, rows);
    const added: NewPart[] = [];
    const changed = new Map<PartRow, PartRow>();
    const taken = new Set<PartRow>();
    const asChanged = new Lookup<PartPatch, PartRow>(identity);

    return {
      add(row) {
        // One row can name a part by its SKU, and another the same part by its barcode.
        if (asChanged.find(row).some(one => existing.find(row).includes(one))) {
          throw new Refusal('invalid', 'imports.problems.namedTwice');
        }
        const [part, another] = existing.find(row).filter(one => !taken.has(one));
        if (another) {
          throw new Refusal('invalid', 'imports.problems.severalParts');
        }
        if (!part) {
          if (!row.name) {
            throw invalid('name', 'validation.required');
          }
          added.push({ ...row, name: row.name });
          return { outcome: 'new', values: row, before: {} };
        }
        taken.add(part);
        // The same barcode in another spelling is no change.
        const wanted = { name: part.name, ...row, barcode: part.barcode ?? row.barcode ?? null };
        const before = valuesReplaced(part, wanted);
        asChanged.add({ ...part, ...wanted }, part);
        if (!isEmpty(before)) {
          changed.set(part, { ...part, ...wanted });
        }
        return { outcome: isEmpty(before) ? 'same' : 'changed', values: wanted, before };
      },

      async save(createdBy) {
        const { store } = context;
        await store.replaceMany(parts, [...changed.values()]);
        for (const [before, after] of changed) {
          await priceUsedLines(context, before, after);
        }
        await store.createMany(
          parts,
          added.map(part => ({ createdBy, ...PART_DEFAULTS, ...part })),
        );
      },
    };
  },
};
