import {
  addQuantities,
  newJobLineSchema,
  validate,
  valuesOfJobLine,
  type JobLine,
  type JobLinePatch,
  type NewJobLine,
  type Part,
} from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useBusiness, useCollection, useWrites } from '../../../services/workspace';
import { stockEffects } from '../../parts';

type UsedPart = Pick<Part, 'id' | 'name' | 'unitPriceMinor' | 'unitCostMinor' | 'stockQty'>;

export function useJobLineWrites() {
  const { t } = useTranslation();
  const writes = useWrites();
  const business = useBusiness();
  const parts = useCollection('parts');
  const lines = useCollection('jobLines');

  async function addLine(given: NewJobLine, part: UsedPart | undefined = parts.get(given.partId)) {
    const input = validate(newJobLineSchema, given);
    const preview = valuesOfJobLine(input, {
      part,
      labour: {
        name: t('jobs.labour', { lng: business.locale }),
        rateMinor: business.labourRateMinor,
      },
      lineCount: lines.where('jobId', input.jobId).length,
    });
    // With its name, the line outlives a part that is deleted before this is sent.
    const body = { ...input, description: preview.description };
    return writes.create('jobLines', body, { preview, also: stockEffects(part, -preview.qty) });
  }

  return {
    addLine,
    addPart: (jobId: string, part: UsedPart, qty = 1) =>
      addLine({ jobId, partId: part.id, qty }, part),

    changeLine: (line: JobLine, patch: JobLinePatch) =>
      writes.update('jobLines', line, patch, {
        ifUnchanged: true,
        also: stockEffects(
          parts.get(line.partId),
          addQuantities(line.qty, -(patch.qty ?? line.qty)),
        ),
      }),
    removeLine: (line: JobLine) =>
      writes.remove('jobLines', line, { also: stockEffects(parts.get(line.partId), line.qty) }),
  };
}
