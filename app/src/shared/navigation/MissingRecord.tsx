import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen } from '../components';

/** In place of the screen of a record that was deleted, or isn't this member's to see. */
export function MissingRecord({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  return (
    <Screen header={<Header title={title} onBack={goBack} />}>
      <EmptyState
        icon="search-outline"
        title={t('navigation.missing')}
        message={t('errors.notFound')}
        action={{ label: t('navigation.goBack'), onPress: goBack }}
      />
    </Screen>
  );
}
