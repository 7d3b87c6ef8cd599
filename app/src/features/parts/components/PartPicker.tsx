import { canonicalBarcode, type Part } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { IconTile, OptionSheet } from '../../../shared/components';
import { partsByName } from '../hooks/useParts';
import { PartPrice } from './PartPrice';
import { StockBadge } from './StockBadge';

interface PartPickerProps {
  visible: boolean;
  /** Offers something for what the list lacks. It is handed what was searched for. */
  addNew?: { label: string; onPress(query: string): void };
  onPick(part: Part): void;
  onClose(): void;
}

const optionFor = (part: Part) => ({
  value: part.id,
  label: part.name,
  subtitle: part.sku ?? undefined,
  keywords: canonicalBarcode(part.barcode ?? ''),
  leading: <IconTile icon="cube-outline" />,
  trailing: (
    <>
      <PartPrice part={part} />
      <StockBadge part={part} />
    </>
  ),
});

/** A sheet that closes itself after a pick. Keep it mounted, and use `visible`. */
export function PartPicker({ onPick, ...sheet }: PartPickerProps) {
  const { t } = useTranslation();
  const parts = useCollection('parts');
  const options = useMemo(
    () => (sheet.visible ? parts.listed(partsByName).map(optionFor) : []),
    [parts, sheet.visible],
  );
  return (
    <OptionSheet
      {...sheet}
      searchable
      title={t('parts.choose')}
      emptyMessage={t('parts.empty.title')}
      options={options}
      onSelect={id => {
        const part = parts.get(id);
        return part && onPick(part);
      }}
    />
  );
}
