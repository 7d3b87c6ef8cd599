import { useNavigation } from '@react-navigation/native';
import type { ImportKind } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, Steps } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { IMPORT_STEPS, type Importing } from '../hooks/useImport';

export function ImportHeader({ kind, stage }: { kind: ImportKind; stage: Importing['stage'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const steps = (
    <View style={isWide && styles.beside}>
      <Steps
        steps={IMPORT_STEPS.map(step => t(`imports.steps.${step}`))}
        current={IMPORT_STEPS.indexOf(stage.step)}
      />
    </View>
  );
  return (
    <Header
      title={t(`imports.${kind}.title`)}
      subtitle={stage.step === 'file' ? undefined : stage.fileName}
      onBack={navigation.goBack}
      actions={isWide && steps}
    >
      {!isWide && steps}
    </Header>
  );
}

const styles = StyleSheet.create({
  beside: { width: 400 },
});
