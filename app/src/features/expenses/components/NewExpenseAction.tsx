import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HeaderAction } from '../../../shared/components';

export function NewExpenseAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderAction
      primary
      icon="add"
      label={t('expenses.new')}
      onPress={() => navigation.navigate('ExpenseForm')}
    />
  );
}
