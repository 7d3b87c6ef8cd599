import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';
import type { ChoiceProps } from './choice';
import { SideScroller } from './SideScroller';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Runs from edge to edge, and scrolls when the tabs don't fit. */
export function Tabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <SideScroller inset={spacing.sm} style={styles.bar}>
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map(option => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isChosen && styles.chosen]}
            >
              <Text variant="smallLabel" tone={isChosen ? 'brand' : 'secondary'}>
                {option.label}
              </Text>
              {option.count ? (
                <Text variant="caption" tone={isChosen ? 'brand' : 'muted'}>
                  {option.count}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </View>
    </SideScroller>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderColor: colors.line },
  tabs: { flexDirection: 'row', flexGrow: 1 },
  tab: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
    outlineOffset: -2,
  },
  chosen: { borderColor: colors.brand },
});
