import { useNavigation } from '@react-navigation/native';
import { IMPORT_PERMISSIONS, type ImportKind } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../../services/workspace';
import { Button } from '../../../shared/components';
import { IMPORT_SCREENS } from '../screenNames';

/** For a list that is still empty. */
export function ImportLink({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    useCan(IMPORT_PERMISSIONS[kind]) && (
      <Button
        variant="link"
        label={t(`imports.${kind}.title`)}
        onPress={() => navigation.navigate(IMPORT_SCREENS[kind])}
      />
    )
  );
}
