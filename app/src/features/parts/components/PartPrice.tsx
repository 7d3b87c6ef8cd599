import type { Part } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';

export function PartPrice({ part }: { part: Pick<Part, 'unitPriceMinor'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  return part.unitPriceMinor === null ? (
    <Text variant="smallLabel" tone="warning">
      {t('parts.noPrice')}
    </Text>
  ) : (
    <Text variant="amount">{format.money(part.unitPriceMinor)}</Text>
  );
}
