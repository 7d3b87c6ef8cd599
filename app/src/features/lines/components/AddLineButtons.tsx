import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../../services/workspace';
import { Button, Row } from '../../../shared/components';
import { PartPicker } from '../../parts';
import type { LineList } from '../hooks/useLineList';

const LOOK = { icon: 'add', variant: 'link', size: 'pill' } as const;

export function AddLineButtons({ onAdd }: { onAdd: LineList['add'] }) {
  const { t } = useTranslation();
  const { labourRateMinor } = useBusiness();
  const [isPicking, setIsPicking] = useState(false);
  // Without a rate in Settings the price is left to fill in, rather than being free.
  const labour = { description: t('lines.labourPerHour'), unitPriceMinor: labourRateMinor || null };
  const discount = { description: t('lines.sorts.discount') };

  return (
    <>
      <Row wrap gap="xs">
        <Button {...LOOK} label={t('lines.sorts.part')} onPress={() => setIsPicking(true)} />
        <Button {...LOOK} label={t('lines.sorts.labour')} onPress={() => onAdd('labour', labour)} />
        <Button {...LOOK} label={t('lines.sorts.text')} onPress={() => onAdd('text')} />
        <Button
          {...LOOK}
          label={t('lines.sorts.discount')}
          onPress={() => onAdd('discount', discount)}
        />
      </Row>
      <PartPicker
        visible={isPicking}
        addNew={{
          label: t('lines.asText'),
          onPress: description => onAdd('text', { description }),
        }}
        onPick={({ id, name, unitPriceMinor }) =>
          onAdd('part', { partId: id, description: name, unitPriceMinor })
        }
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
