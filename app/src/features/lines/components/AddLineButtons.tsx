import { labourPriceAt } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness, useCollection } from '../../../services/workspace';
import { Button, Row } from '../../../shared/components';
import { PartPicker } from '../../parts';
import type { LineList } from '../hooks/useLineList';

const LOOK = { icon: 'add', variant: 'link', size: 'pill' } as const;

interface AddLineButtonsProps {
  clientId: string | null;
  onAdd: LineList['add'];
}

export function AddLineButtons({ clientId, onAdd }: AddLineButtonsProps) {
  const { t } = useTranslation();
  const { labourRateMinor, locale } = useBusiness();
  const [isPicking, setIsPicking] = useState(false);
  // It is the client who reads the lines.
  const lng = useCollection('clients').get(clientId)?.language ?? locale;
  const labour = {
    description: t('lines.labourPerHour', { lng }),
    unitPriceMinor: labourPriceAt(labourRateMinor),
  };
  const discount = { description: t('lines.sorts.discount', { lng }) };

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
