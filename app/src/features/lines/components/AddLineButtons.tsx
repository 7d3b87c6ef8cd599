import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBusiness } from '../../../services/workspace';
import { Pill, Row } from '../../../shared/components';
import { PartPicker } from '../../parts';
import type { LineList } from '../hooks/useLineList';

export function AddLineButtons({ onAdd }: { onAdd: LineList['add'] }) {
  const { t } = useTranslation();
  const { labourRateMinor } = useBusiness();
  const [isPicking, setIsPicking] = useState(false);
  // Without a rate in Settings the price is left to fill in, rather than being free.
  const labour = { description: t('lines.labourPerHour'), unitPriceMinor: labourRateMinor || null };
  const discount = { description: t('lines.sorts.discount') };

  return (
    <>
      <Row wrap style={styles.pills}>
        <Pill icon="add" label={t('lines.sorts.part')} onPress={() => setIsPicking(true)} />
        <Pill icon="add" label={t('lines.sorts.labour')} onPress={() => onAdd('labour', labour)} />
        <Pill icon="add" label={t('lines.sorts.text')} onPress={() => onAdd('text')} />
        <Pill
          icon="add"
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

const styles = StyleSheet.create({
  pills: { columnGap: 4, rowGap: 0 },
});
