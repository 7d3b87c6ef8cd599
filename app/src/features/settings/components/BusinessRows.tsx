import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../../services/workspace';
import { IconTile, ListRow } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';

/** An admin's ways into the business's settings, each with what is set now. */
export function BusinessRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { name, currency, taxRates = [], expenseCategories, takesCards } = useBusiness();
  const rates = taxRates.map(taxRate => `${taxRate.name} ${format.percent(taxRate.rate)}`);

  const rows = [
    {
      screen: 'BusinessDetails',
      icon: 'business-outline',
      tone: 'brand',
      title: t('settings.details.title'),
      subtitle: `${name} · ${currency}`,
    },
    {
      screen: 'Rates',
      icon: 'calculator-outline',
      tone: 'green',
      title: t('settings.rates.title'),
      subtitle: rates.join(' · ') || t('settings.taxRates.none'),
    },
    {
      screen: 'ExpenseCategories',
      icon: 'pricetags-outline',
      tone: 'amber',
      title: t('settings.categories.title'),
      subtitle: expenseCategories.join(' · ') || t('settings.categories.hint'),
    },
    {
      screen: 'CardPayments',
      icon: 'card-outline',
      tone: 'violet',
      title: t('settings.cards.title'),
      subtitle: t(takesCards ? 'settings.cards.on' : 'settings.cards.off'),
    },
  ] as const;

  return rows.map(({ screen, icon, tone, ...words }) => (
    <ListRow
      key={screen}
      {...words}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => navigation.navigate(screen)}
    />
  ));
}
