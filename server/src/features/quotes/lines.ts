import { randomUUID } from 'node:crypto';
import { completeLines, type NewLine } from '@vanclerk/core';
import type { BusinessContext } from '../../records/context';
import { findNamedParts } from '../parts/actions';

/** Lines as they are stored. One whose part has been deleted keeps its words and its price. */
export async function resolveLines<Given extends NewLine>(
  context: BusinessContext,
  given: readonly Given[],
) {
  const lines = completeLines(given, randomUUID);
  await findNamedParts(
    context,
    lines.map(({ partId }) => partId),
    index => `lines.${index}.partId`,
  );
  return lines;
}
