import { useNavigation } from '@react-navigation/native';
import { joinFacts, shareOfJob, signedAmountOf, type Expense } from '@vanclerk/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ListRow, Row, Text, type RowPosition } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useExpenseWords } from '../hooks/useExpenseWords';
import { ExpenseBadge, isUnsettled } from './ExpenseBadge';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import { ShareBadge } from './ShareBadge';

/** On a narrower screen, the second line runs on under the amount. */
const ROOM_BESIDE_AMOUNT = 385;

interface ExpenseRowProps {
  expense: Expense;
  position?: RowPosition;
  /** On a job's screen, the row shows that job's share. */
  jobId?: string;
}

export const ExpenseRow = memo(({ expense, position, jobId }: ExpenseRowProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const isCramped = width / fontScale < ROOM_BESIDE_AMOUNT;
  const { dateOf, categoryOf, jobsOf } = useExpenseWords();
  const share = jobId ? shareOfJob(expense, jobId) : undefined;
  const totalMinor = signedAmountOf(expense);
  const jobs = share ? [] : jobsOf(expense);
  const facts = [
    dateOf(expense),
    expense.isRefund ? t('expenses.refund') : categoryOf(expense),
    jobs.length > 1 ? t('expenses.job.several', { jobs: jobs.length }) : jobs[0]?.number,
  ];
  const badge = share
    ? share.billing !== 'cost' && <ShareBadge share={share} />
    : isUnsettled(expense) && <ExpenseBadge expense={expense} />;
  const amount = (
    <>
      <Text variant="amount" tone={expense.isRefund ? 'success' : 'default'}>
        {format.money(share?.amountMinor ?? totalMinor)}
      </Text>
      {share && share.amountMinor !== totalMinor && (
        <Text variant="caption" tone="muted">
          {t('expenses.splits.of', { amount: format.money(totalMinor) })}
        </Text>
      )}
    </>
  );

  return (
    <ListRow
      position={position}
      leading={<ReceiptThumbnail attachmentId={expense.attachmentId} />}
      title={expense.vendor}
      subtitle={joinFacts(facts)}
      {...(isCramped ? { titleTrailing: amount } : { trailing: amount })}
      onPress={() => navigation.navigate('Expense', { id: expense.id })}
    >
      {badge && <Row>{badge}</Row>}
    </ListRow>
  );
});
