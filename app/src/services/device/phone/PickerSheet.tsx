import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Footer, Sheet } from '../../../shared/components';
import { colors } from '../../../theme';
import type { DateTimeInputProps } from '../device';

interface PickerSheetProps extends Pick<DateTimeInputProps, 'mode' | 'label' | 'locale'> {
  initial: Date;
  onPick(date: Date): void;
  onClose(): void;
}

/** iOS draws its picker as a plain view, with no dialog or buttons around it. */
export function PickerSheet({ mode, label, locale, initial, onPick, onClose }: PickerSheetProps) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(initial);

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <Footer>
          <Button label={t('common.done')} onPress={() => onPick(chosen)} />
        </Footer>
      }
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={chosen}
        locale={locale}
        themeVariant="light"
        accentColor={colors.brand}
        style={styles.picker}
        onValueChange={(_event, date) => setChosen(date)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
