import { useNavigation } from '@react-navigation/native';
import { expenseLockOf, type Expense } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import {
  ActionMenu,
  Button,
  Footer,
  Header,
  HeaderAction,
  Notice,
  Row,
  Section,
  Stack,
} from '../../../shared/components';
import { useDroppedFiles } from '../../../shared/hooks/useDroppedFiles';
import { MissingRecord, type ScreenProps } from '../../../shared/navigation';
import { UploadBadge, useOrigin, useShareAttachment } from '../../attachments';
import { BesideReceipt } from '../components/BesideReceipt';
import { ExpenseFacts } from '../components/detail/ExpenseFacts';
import { HistorySection } from '../components/detail/HistorySection';
import { PaymentNotice } from '../components/detail/PaymentNotice';
import { SharesSection } from '../components/detail/SharesSection';
import { ExpenseLines } from '../components/ExpenseLines';
import { ReceiptPrompt, ReceiptViewer } from '../components/Receipt';
import { useExpenseActions } from '../hooks/useExpenseActions';

export function ExpenseScreen({ route: { params } }: ScreenProps<'Expense'>) {
  const { t } = useTranslation();
  const expenses = useCollection('expenses');
  const current = expenses.get(params.id);
  const [last, setLast] = useState(current);
  if (current && current !== last) {
    setLast(current);
  }
  // One that is being deleted here stays in view until the screen has closed.
  const expense = current ?? (expenses.isPending(params.id) ? last : undefined);
  return expense ? (
    <ExpenseDetail expense={expense} />
  ) : (
    <MissingRecord title={t('expenses.sections.expense')} />
  );
}

function ExpenseDetail({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, attachmentId, lines } = expense;
  const receipt = useCollection('attachments').get(attachmentId);
  const share = useShareAttachment(receipt);
  const origin = useOrigin(receipt);
  const { picker, change, remove, removeReceipt, takeDropped } = useExpenseActions(expense);
  useDroppedFiles(takeDropped.run);
  const lock = expenseLockOf(expense);

  const receiptActions = attachmentId && (
    <>
      <HeaderAction {...share} />
      <ActionMenu
        title={t('expenses.receipt.replace')}
        actions={[
          ...picker.actions,
          {
            label: t('expenses.receipt.remove'),
            icon: 'trash-outline',
            destructive: true,
            onPress: removeReceipt.run,
          },
        ]}
        renderTrigger={open => (
          <HeaderAction
            icon="camera-reverse-outline"
            label={t('expenses.receipt.replace')}
            onPress={open}
          />
        )}
      />
    </>
  );

  return (
    <BesideReceipt
      header={
        <Header
          title={t('expenses.sections.expense')}
          onBack={navigation.goBack}
          actions={receiptActions}
        />
      }
      footer={
        <Footer>
          {!lock && (
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('common.delete')}
              onPress={remove.run}
            />
          )}
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('expenses.editButton')}
            onPress={() => navigation.navigate('ExpenseForm', { id })}
          />
        </Footer>
      }
      receipt={
        attachmentId ? (
          <ReceiptViewer attachmentId={attachmentId} caption={origin} />
        ) : (
          <ReceiptPrompt actions={picker.actions} />
        )
      }
    >
      <Stack padding="lg" gap="md">
        {receipt && receipt.uploadState !== 'uploaded' && (
          <Row>
            <UploadBadge attachmentId={attachmentId} />
          </Row>
        )}
        <ExpenseFacts expense={expense} />
        <PaymentNotice expense={expense} onChange={change.run} />
        {lock === 'billed' && (
          <Notice tone="slate" icon="lock-closed-outline" message={t('expenses.locked.billed')} />
        )}
      </Stack>
      <SharesSection expense={expense} />
      {lines.length > 0 && (
        <Section icon="list-outline" title={t('expenses.lines.title')}>
          <ExpenseLines lines={lines} currency={expense.originalCurrency} />
        </Section>
      )}
      <HistorySection expense={expense} receipt={receipt} />
      {picker.camera}
    </BesideReceipt>
  );
}
