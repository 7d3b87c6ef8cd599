import type { Part } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../../services/workspace';
import { IconTile, Row, Text, type Column } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { PartPrice } from '../components/PartPrice';
import { StockBadge } from '../components/StockBadge';

const nameOf = (part: Part) => (
  <Row gap="md">
    <IconTile icon="cube-outline" />
    <Text variant="label" numberOfLines={2} grow>
      {part.name}
    </Text>
  </Row>
);
const stockOf = (part: Part) => <StockBadge part={part} />;
const priceOf = (part: Part) => <PartPrice part={part} />;

export function usePartColumns(): Column<Part>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const cost: Column<Part> = {
    title: t('parts.fields.cost'),
    flex: 2,
    align: 'right',
    render: ({ unitCostMinor }) =>
      typeof unitCostMinor === 'number' ? format.money(unitCostMinor) : '',
  };
  return [
    { title: t('parts.one'), flex: 6, render: nameOf },
    { title: t('parts.fields.sku'), flex: 2, render: part => part.sku },
    { title: t('parts.fields.barcode'), flex: 3, render: part => part.barcode },
    { title: t('parts.sections.stock'), width: 140, render: stockOf },
    ...(useCan('parts.write') ? [cost] : []),
    { title: t('parts.fields.price'), flex: 2, align: 'right', render: priceOf },
  ];
}
