import { joinFilled, lineTotal, type Line } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Badge, KeyValue } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';

export function LineSummary({
  line,
  source,
}: {
  line: Omit<Line, 'id' | 'partId'>;
  source?: string;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { qty, unitPriceMinor } = line;
  const count =
    line.kind === 'labour'
      ? t('lines.hours', { hours: format.quantity(qty) })
      : format.quantity(qty);
  const price = unitPriceMinor === null ? '' : format.money(unitPriceMinor);
  return (
    <KeyValue
      variant="item"
      label={line.description}
      detail={qty === 1 ? undefined : joinFilled([count, price], ' × ')}
      note={source}
      value={
        price ? format.money(lineTotal(line)) : <Badge tone="amber" label={t('lines.noPrice')} />
      }
    />
  );
}
