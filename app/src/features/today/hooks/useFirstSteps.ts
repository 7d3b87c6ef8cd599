import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBusiness, useCan, useCollection } from '../../../services/workspace';
import type { OfficeTask } from './useOfficeTasks';

/** What a new business's first invoice would lack. Once one is out, the owner has chosen. */
export function useFirstSteps(): OfficeTask[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { address, taxRates, labourRateMinor } = useBusiness();
  const hasInvoiced = useCollection('invoices').all.some(invoice => invoice.status !== 'draft');
  if (!useCan('business.manage') || hasInvoiced) {
    return [];
  }

  const hasRates = Boolean(taxRates?.length && labourRateMinor);
  const steps: (OfficeTask | false)[] = [
    !address && {
      icon: 'business-outline',
      tone: 'brand',
      title: t('today.firstSteps.details'),
      subtitle: t('today.firstSteps.detailsHint'),
      open: () => navigation.navigate('BusinessDetails'),
    },
    !hasRates && {
      icon: 'calculator-outline',
      tone: 'green',
      title: t('today.firstSteps.rates'),
      subtitle: t('today.firstSteps.ratesHint'),
      open: () => navigation.navigate('Rates'),
    },
  ];
  return steps.filter(step => !!step);
}
