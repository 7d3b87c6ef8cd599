import { stockStateOf, type Part } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';

const TONES = { in_stock: 'neutral', low: 'amber', out: 'red' } as const;

/** Draws nothing where stock isn't tracked. */
export function StockBadge({ part }: { part: Part }) {
  const { t } = useTranslation();
  const format = useFormat();
  const state = stockStateOf(part);
  if (state === 'untracked') {
    return null;
  }
  const qty = format.quantity(part.stockQty ?? 0);
  return <Badge tone={TONES[state]} label={t(`parts.badges.${state}`, { qty })} />;
}
