import { barcodeTaken, newPartSchema, PART_DEFAULTS, validate, type Part } from '@vanclerk/core';
import { useCan, useCollection, useWrites, type Preview } from '../../../services/workspace';
import { useAsOpened, useForm } from '../../../shared/forms';
import { partWithBarcode } from './useParts';

export type SavedPart = Preview<'parts'> & { id: string };

interface PartFormOptions {
  part?: Part;
  barcode?: string;
  onSaved(part: SavedPart): void;
}

export function usePartForm({ part: current, barcode = '', onSaved }: PartFormOptions) {
  const writes = useWrites();
  const parts = useCollection('parts');
  const isOffice = useCan('parts.write');
  const part = useAsOpened(current);

  return useForm({
    initial: {
      name: part?.name ?? '',
      sku: part?.sku ?? '',
      barcode: part?.barcode ?? barcode,
      unitCostMinor: part?.unitCostMinor ?? null,
      unitPriceMinor: part?.unitPriceMinor ?? null,
      stockQty: part?.stockQty ?? null,
      lowStockQty: part?.lowStockQty ?? null,
    },
    check(values) {
      const { unitCostMinor, unitPriceMinor, ...unpriced } = values;
      const input = validate(newPartSchema, isOffice ? values : unpriced);
      const holder = input.barcode && partWithBarcode(parts, input.barcode);
      if (holder && holder.id !== part?.id) {
        throw barcodeTaken(holder);
      }
      return input;
    },
    async save(input): Promise<SavedPart> {
      const preview = { ...PART_DEFAULTS, ...input };
      const id = await (part
        ? writes.update('parts', part, input)
        : writes.create('parts', input, { preview }));
      return { ...preview, id };
    },
    onSaved,
  });
}

export type PartForm = ReturnType<typeof usePartForm>;
