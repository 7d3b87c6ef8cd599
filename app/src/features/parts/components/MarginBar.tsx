import type { Part } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../../services/workspace';
import { TotalBar } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';

/** Draws nothing until the part has both a cost and a price. */
export function MarginBar({ part }: { part: Pick<Part, 'unitCostMinor' | 'unitPriceMinor'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { unitCostMinor: cost, unitPriceMinor: price } = part;
  if (!useCan('margins.manage') || !cost || !price) {
    return null;
  }
  return (
    <TotalBar
      tone={price < cost ? 'red' : 'green'}
      label={t('parts.margin')}
      detail={format.percent(Math.round((100 * (price - cost)) / price) / 100)}
      value={format.money(price - cost)}
    />
  );
}
