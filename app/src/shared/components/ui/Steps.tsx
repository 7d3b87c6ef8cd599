import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface StepsProps {
  steps: readonly string[];
  /** The index of the step reached. The last one counts as done once it is reached. */
  current: number;
}

export function Steps({ steps, current }: StepsProps) {
  const { t } = useTranslation();
  const last = steps.length - 1;
  const lineInto = (index: number) => [
    styles.line,
    index > 0 && index <= last && (index <= current ? styles.done : styles.lineAhead),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={t('kit.step', { step: current + 1, steps: steps.length, name: steps[current] })}
      style={styles.steps}
    >
      {steps.map((name, index) => {
        const isCurrent = index === current;
        const isDone = index < current || current === last;
        return (
          <View key={name} style={styles.step}>
            <View style={styles.track}>
              <View style={lineInto(index)} />
              <View style={[styles.mark, isCurrent && styles.current, isDone && styles.done]}>
                {isDone ? (
                  <Icon name="checkmark" size={16} tone="inverse" />
                ) : (
                  <Text
                    variant="caption"
                    weight="bold"
                    tone={isCurrent ? 'inverse' : 'muted'}
                    allowFontScaling={false}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
              <View style={lineInto(index + 1)} />
            </View>
            <View style={styles.name}>
              <Text
                variant="caption"
                align="center"
                weight={isCurrent ? 'bold' : 'medium'}
                tone={isCurrent ? 'default' : 'muted'}
              >
                {name}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row' },
  step: { flex: 1, gap: spacing.xs },
  // A long word may reach a little into its neighbours' room.
  name: { marginHorizontal: -spacing.xs },
  track: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2 },
  lineAhead: { backgroundColor: colors.skeleton },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    borderRadius: radii.full,
  },
  current: { backgroundColor: colors.brand, borderColor: colors.brand },
  done: { backgroundColor: colors.success, borderColor: colors.success },
});
