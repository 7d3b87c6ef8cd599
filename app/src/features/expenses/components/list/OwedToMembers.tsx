import { signedAmountOf, sortBy, sumOf, type Expense, type Member } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCan, useCollection } from '../../../../services/workspace';
import {
  Avatar,
  Button,
  ListRow,
  positionIn,
  useConfirm,
  useToast,
} from '../../../../shared/components';
import { useAction } from '../../../../shared/hooks/useAction';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { useExpenseWrites } from '../../hooks/useExpenseWrites';

interface Debt {
  member: Member;
  owed: Expense[];
  totalMinor: number;
}

/** What each member is owed for these expenses, and for an admin the button that marks it repaid. */
export function OwedToMembers({ expenses }: { expenses: readonly Expense[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const writes = useExpenseWrites();
  const mayRepay = useCan('expenses.repay');
  const debts = useCollection('members').all.flatMap((member): Debt[] => {
    const owed = expenses.filter(({ createdBy }) => createdBy === member.id);
    return owed.length > 0 ? [{ member, owed, totalMinor: sumOf(owed, signedAmountOf) }] : [];
  });

  const repay = useAction(async ({ member, owed, totalMinor }: Debt) => {
    const values = { name: member.name, amount: format.money(Math.abs(totalMinor)) };
    const isAgreed = await confirm({
      title: t(totalMinor < 0 ? 'expenses.repay.askReturned' : 'expenses.repay.ask', values),
      message: t('expenses.repay.message', { count: owed.length }),
      confirmLabel: t('expenses.repay.action'),
    });
    if (isAgreed) {
      await writes.repay(member, owed);
      toast(t('expenses.repay.done'));
    }
  });

  return (
    <View>
      {sortBy(debts, debt => -debt.totalMinor).map((debt, index) => (
        <ListRow
          key={debt.member.id}
          position={positionIn(index, debts.length)}
          leading={<Avatar name={debt.member.name} />}
          title={debt.member.name}
          subtitle={t(debt.totalMinor < 0 ? 'expenses.repay.owes' : 'expenses.repay.isOwed', {
            amount: format.money(Math.abs(debt.totalMinor)),
          })}
          action={
            mayRepay && (
              <Button
                variant="tinted"
                size="pill"
                label={t('expenses.repay.action')}
                onPress={() => repay.run(debt)}
              />
            )
          }
        />
      ))}
    </View>
  );
}
