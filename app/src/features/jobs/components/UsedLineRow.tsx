import { lineTotal, type CountedLine } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useTeam } from '../../team';

interface UsedLineRowProps {
  counted: CountedLine;
  /** Without a quote in view, nothing is on it or beyond it. */
  hasQuote: boolean;
  onPress?(): void;
}

const SHARES = ['quoted', 'included', 'extra'] as const;

export function UsedLineRow({ counted, hasQuote, onPress }: UsedLineRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { firstNameOf } = useTeam();
  const { line } = counted;
  const price = line.unitPriceMinor;

  const amountOf = (qty: number) =>
    line.kind === 'labour'
      ? t('jobs.parts.hours', { hours: format.quantity(qty) })
      : format.quantity(qty);
  const shares = SHARES.filter(
    share => counted[`${share}Qty`] > 0 && (hasQuote || share === 'included'),
  );
  const standing = shares.map(share =>
    shares.length === 1
      ? t(`jobs.parts.all.${share}`)
      : t(`jobs.parts.some.${share}`, { amount: amountOf(counted[`${share}Qty`]) }),
  );
  const used =
    price === null
      ? t('jobs.parts.unpriced', { amount: amountOf(line.qty) })
      : `${amountOf(line.qty)} × ${format.money(price)}`;

  return (
    <ListRow
      position="plain"
      chevron={false}
      title={line.description}
      subtitle={`${used} · ${standing.join(' + ') || firstNameOf(line.createdBy)}`}
      trailing={price !== null && format.money(lineTotal(line))}
      onPress={onPress}
    />
  );
}
