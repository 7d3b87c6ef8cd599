import { useNavigation } from '@react-navigation/native';
import type { Expense, ExpensePatch } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../../services/device';
import { useConfirm, useToast } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useFilePicker, useUpload } from '../../attachments';
import { useExpenseWrites } from './useExpenseWrites';

/** What can be done on an expense's own screen. Whatever can't be undone asks first. */
export function useExpenseActions(expense: Expense) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const upload = useUpload();
  const writes = useExpenseWrites();
  const agrees = (what: 'delete' | 'removeReceipt' | 'replaceReceipt') =>
    confirm({
      title: t(`expenses.ask.${what}.title`),
      message: t(`expenses.ask.${what}.message`),
      confirmLabel: t(`expenses.ask.${what}.action`),
      destructive: true,
    });

  const setReceipt = (files: PickedFile[]) =>
    upload(files, { kind: 'receipt', expenseId: expense.id });

  return {
    picker: useFilePicker({ onPicked: setReceipt }),
    takeDropped: useAction(async (files: PickedFile[]) => {
      if (!expense.attachmentId || (await agrees('replaceReceipt'))) {
        await setReceipt(files);
      }
    }),
    change: useAction((patch: ExpensePatch) => writes.update(expense, patch)),
    removeReceipt: useAction(async () => {
      if (await agrees('removeReceipt')) {
        await writes.update(expense, { attachmentId: null });
      }
    }),
    remove: useAction(async () => {
      if (await agrees('delete')) {
        await writes.remove(expense);
        toast(t('expenses.deleted'));
        navigation.goBack();
      }
    }),
  };
}
