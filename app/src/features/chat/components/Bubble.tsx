import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { keyframes, Looping, Row, Text } from '../../../shared/components';
import { colors, radii, spacing } from '../../../theme';

const FAINT = 0.3;
const TAIL = 6;

export function Bubble({ text, isOwn }: { text: string; isOwn?: boolean }) {
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.reply]}>
      <Text selectable tone={isOwn ? 'inverse' : 'default'}>
        {text}
      </Text>
    </View>
  );
}

/** Stands where the reply will be. */
export function WaitingBubble() {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('chat.waiting')}
      gap="xs"
      style={[styles.bubble, styles.reply]}
    >
      {[styles.first, styles.second, styles.third].map((css, index) => (
        <Looping
          key={index}
          duration={1100}
          css={css}
          style={styles.dot}
          animate={progress => ({
            opacity: progress.interpolate({
              inputRange: [0, (index + 1) / 4, 1],
              outputRange: [FAINT, 1, FAINT],
            }),
          })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    minHeight: 41,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.dialog,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.brand, borderBottomRightRadius: TAIL },
  reply: { alignSelf: 'flex-start', backgroundColor: colors.bubble, borderBottomLeftRadius: TAIL },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.textMuted,
    opacity: FAINT,
  },
  first: keyframes({ '25%': { opacity: 1 } }),
  second: keyframes({ '50%': { opacity: 1 } }),
  third: keyframes({ '75%': { opacity: 1 } }),
});
