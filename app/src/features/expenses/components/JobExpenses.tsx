import { useNavigation } from '@react-navigation/native';
import { reachOf } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMember } from '../../../services/workspace';
import { Button, EmptyState, KeyValue, positionIn, Row, Stack } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useJobExpenses } from '../hooks/useJobExpenses';
import { ExpenseRow } from './ExpenseRow';

/** A job's shares of expenses, with the two ways to add one. It goes inside the gutters. */
export function JobExpenses({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const seesAll = reachOf(useMember().role, 'expenses.manage') === 'all';
  const { expenses, totalMinor } = useJobExpenses(jobId);
  return (
    <Stack gap="md">
      {expenses.length === 0 ? (
        <EmptyState
          compact
          tone="slate"
          icon="receipt-outline"
          title={t('expenses.empty.title')}
          message={t('expenses.job.empty')}
        />
      ) : (
        <>
          <View>
            {expenses.map((expense, index) => (
              <ExpenseRow
                key={expense.id}
                expense={expense}
                jobId={jobId}
                position={positionIn(index, expenses.length)}
              />
            ))}
          </View>
          <KeyValue
            label={t(seesAll ? 'expenses.job.total' : 'expenses.job.ownTotal')}
            value={format.money(totalMinor)}
          />
        </>
      )}
      <Row wrap justify={expenses.length === 0 ? 'center' : 'start'}>
        <Button
          variant="tinted"
          size="pill"
          icon="camera-outline"
          label={t('expenses.capture')}
          onPress={() => navigation.navigate('Capture', { jobId })}
        />
        <Button
          variant="secondary"
          size="pill"
          icon="add"
          label={t('expenses.new')}
          onPress={() => navigation.navigate('ExpenseForm', { jobId })}
        />
      </Row>
    </Stack>
  );
}
