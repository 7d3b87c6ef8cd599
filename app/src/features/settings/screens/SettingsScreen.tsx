import { useTranslation } from 'react-i18next';
import { useIdentity } from '../../../services/api';
import { useCan } from '../../../services/workspace';
import {
  ActionMenu,
  Button,
  Columns,
  Header,
  IconTile,
  ListRow,
  Screen,
  Stack,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { useDeleteAccount, useSignOut } from '../../accounts';
import { TeamList } from '../../team';
import { BusinessRows } from '../components/BusinessRows';
import { BusinessSwitcher } from '../components/BusinessSwitcher';
import { LanguageRow } from '../components/LanguageRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const identity = useIdentity();
  const managesBusiness = useCan('business.manage');
  const mayImport = useCan('clients.write');
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

  const importRow = (
    <ActionMenu
      title={t('settings.import.title')}
      actions={[
        {
          label: t('navigation.sections.Clients'),
          icon: 'people-outline',
          onPress: () => navigation.navigate('ImportClients'),
        },
        {
          label: t('settings.import.priceList'),
          icon: 'cube-outline',
          onPress: () => navigation.navigate('ImportParts'),
        },
      ]}
      renderTrigger={open => (
        <ListRow
          leading={<IconTile icon="cloud-upload-outline" />}
          title={t('settings.import.title')}
          subtitle={t('settings.import.hint')}
          onPress={open}
        />
      )}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t('navigation.sections.Settings')}
          subtitle={identity?.email}
          onBack={navigation.goBack}
        />
      }
    >
      <Columns
        bare
        left={
          <Stack>
            {managesBusiness && <BusinessRows />}
            <LanguageRow />
            {mayImport && importRow}
            <BusinessSwitcher />
          </Stack>
        }
        right={
          <Stack gap="md">
            <TeamList />
            <Button
              variant="tinted"
              icon="log-out-outline"
              label={t('accounts.signOut')}
              busy={signOut.busy}
              onPress={signOut.run}
            />
            <Stack align="center">
              <Button
                variant="link"
                label={t('accounts.deletion.open')}
                onPress={deleteAccount.run}
              />
            </Stack>
          </Stack>
        }
      />
    </Screen>
  );
}
