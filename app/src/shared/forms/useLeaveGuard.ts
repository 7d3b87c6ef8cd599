import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components';

interface Changeable {
  isDirty: boolean;
  isSaved(): boolean;
}

/** Wraps what closes a form, such as a sheet's `onClose`, so that it asks first if something was changed. */
export function useAskToLeave(form: Changeable) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (leave: () => void) => {
    const question = {
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.leave.stay'),
      destructive: true,
    };
    if (!form.isDirty || form.isSaved() || (await confirm(question))) {
      leave();
    }
  };
}

/** Leaving the screen of a changed form asks first. */
export function useLeaveGuard(form: Changeable, onLeave?: () => unknown): void {
  const navigation = useNavigation();
  const askToLeave = useAskToLeave(form);
  usePreventRemove(form.isDirty, ({ data }) =>
    askToLeave(() => {
      onLeave?.();
      navigation.dispatch(data.action);
    }),
  );
}
