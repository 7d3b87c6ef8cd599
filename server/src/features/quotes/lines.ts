import { randomUUID } from 'node:crypto';
import { completeLines, invalid, type NewLine } from '@vanclerk/core';
import { wasDeleted } from '../../records/changeLog';
import type { BusinessContext } from '../../records/context';
import { parts } from '../parts/model';

/** Lines as they are stored. One whose part has been deleted keeps its words and its price. */
export async function resolveLines<Given extends NewLine>(
  context: BusinessContext,
  given: readonly Given[],
) {
  const lines = completeLines(given, randomUUID);
  const named = lines.flatMap(({ partId }) => partId ?? []);
  const found = await context.store.findAll(parts, { where: { id: named } });
  const known = new Set(found.map(({ id }) => id));
  for (const [index, { partId }] of lines.entries()) {
    if (partId && !known.has(partId) && !(await wasDeleted(context, parts, partId))) {
      throw invalid(`lines.${index}.partId`, 'validation.unknownRecord');
    }
  }
  return lines;
}
