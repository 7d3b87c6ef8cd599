import { joinFacts, type Part } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, type ListRowProps } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { PartPrice } from './PartPrice';
import { StockBadge } from './StockBadge';

interface PartRowProps extends Pick<ListRowProps, 'position' | 'onPress'> {
  part: Part;
}

export function PartRow({ part, ...row }: PartRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const cost =
    typeof part.unitCostMinor === 'number' &&
    t('parts.costOf', { amount: format.money(part.unitCostMinor) });
  return (
    <ListRow
      {...row}
      leading={<IconTile icon="cube-outline" size={40} />}
      title={part.name}
      subtitle={joinFacts([part.sku ?? part.barcode, cost])}
      trailing={
        <>
          <PartPrice part={part} />
          <StockBadge part={part} />
        </>
      }
    />
  );
}
