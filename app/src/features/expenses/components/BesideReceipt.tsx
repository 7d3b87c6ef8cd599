import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Content, Panel, Screen, type ScreenProps } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { spacing } from '../../../theme';

type BesideReceiptProps = Pick<ScreenProps, 'header' | 'footer' | 'children'> & {
  receipt: ReactNode;
};

/** A screen about one expense. On a desktop its receipt stays in view while the rest scrolls. */
export function BesideReceipt({ receipt, children, ...frame }: BesideReceiptProps) {
  if (!useIsWide()) {
    return (
      <Screen {...frame} flush ground="white">
        {receipt}
        {children}
      </Screen>
    );
  }
  return (
    <Screen {...frame} scroll={false}>
      <Content gap="lg" style={styles.columns}>
        <View style={styles.receipt}>
          <Panel>{receipt}</Panel>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.rest}
          contentContainerStyle={styles.end}
        >
          <Panel>{children}</Panel>
        </ScrollView>
      </Content>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  receipt: { flex: 6 },
  rest: { flexGrow: 5, flexBasis: 0 },
  end: { paddingBottom: spacing.lg },
});
