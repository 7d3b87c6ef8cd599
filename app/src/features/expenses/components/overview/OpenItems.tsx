import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, ListRow, positionIn } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { useIsWide } from '../../../../shared/hooks/useIsWide';
import { spacing } from '../../../../theme';
import { useAllExpenses } from '../../hooks/useAllExpenses';

const LOOKS = {
  unpaid: { icon: 'time-outline', tone: 'amber' },
  toRepay: { icon: 'wallet-outline', tone: 'violet' },
  notBilled: { icon: 'document-text-outline', tone: 'sky' },
  noReceipt: { icon: 'receipt-outline', tone: 'slate' },
} as const;

/** What still has to be paid, repaid, billed or found, whichever month it is from. */
export const OpenItems = memo(() => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isWide = useIsWide();
  const { open } = useAllExpenses();
  if (open.length === 0) {
    return null;
  }
  return (
    <View style={isWide && styles.line}>
      {open.map(({ state, count, totalMinor }, index) => (
        <View key={state} style={isWide && styles.card}>
          <ListRow
            position={isWide ? 'only' : positionIn(index, open.length)}
            leading={<IconTile {...LOOKS[state]} />}
            title={t(`expenses.filters.${state}`)}
            subtitle={t('expenses.count', { count })}
            trailing={format.money(totalMinor)}
            onPress={() => navigation.navigate('ExpenseList', { filter: state })}
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  card: { flexGrow: 1, flexBasis: 290 },
});
