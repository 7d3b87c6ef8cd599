import { useNavigation } from '@react-navigation/native';
import { IMPORT_PERMISSIONS, type ImportKind } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import type { OutgoingFile } from '../../../services/device';
import { useCan, useSend, useShareFile } from '../../../services/workspace';
import { ActionMenu, HeaderAction, type Action } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { IMPORT_SCREENS } from '../screenNames';

/** Import and Export for a list's header: a menu on a phone, two buttons on a desktop. */
export function CsvActions({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const send = useSend();
  const shareFile = useShareFile();
  const exporting = useAction(async () =>
    shareFile(await send<OutgoingFile>({ path: `/exports/${kind}` })),
  );
  if (!useCan(IMPORT_PERMISSIONS[kind])) {
    return null;
  }

  const actions: Required<Action>[] = [
    {
      label: t('imports.menu.import'),
      icon: 'cloud-upload-outline',
      onPress: () => navigation.navigate(IMPORT_SCREENS[kind]),
    },
    { label: t('imports.menu.export'), icon: 'download-outline', onPress: exporting.run },
  ];
  return isWide ? (
    actions.map(action => <HeaderAction key={action.icon} {...action} />)
  ) : (
    <ActionMenu actions={actions} />
  );
}
