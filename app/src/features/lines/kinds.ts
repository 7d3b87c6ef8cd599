import type { LineKind } from '@vanclerk/core';
import type { IconName } from '../../shared/components';

/** A discount is stored as a text line with a negative price. */
export type LineSort = LineKind | 'discount';

export const LINE_ICONS: Record<LineSort, IconName> = {
  part: 'cube-outline',
  labour: 'time-outline',
  text: 'create-outline',
  discount: 'pricetag-outline',
};
