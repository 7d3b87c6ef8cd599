import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components';
import { useOutcome } from './useOutcome';
import type { Review } from './useReview';

const SCREENS = { expense: 'Expense', job: 'Job', request: 'Request' } as const;

/** What follows Confirm: a toast that leads to the new record, and the next draft. */
export function useConfirmed({ draft, finish }: Review) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const outcome = useOutcome(draft);
  return (id: string) => {
    const onPress = () => navigation.navigate(SCREENS[outcome], { id });
    toast(t(`drafts.outcome.${outcome}.saved`), { action: { label: t('drafts.view'), onPress } });
    finish();
  };
}
