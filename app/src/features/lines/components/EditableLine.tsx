import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../shared/components';
import { colors, radii, sizes, spacing } from '../../../theme';
import { LineCard, type LineCardProps } from './LineCard';
import { LineSummary } from './LineSummary';

function FoldingLine({ startsFolded, ...line }: LineCardProps & { startsFolded: boolean }) {
  const [isOpen, setIsOpen] = useState(!startsFolded || Boolean(line.addedAs));
  if (!isOpen && (line.descriptionError ?? line.qtyError ?? line.priceError)) {
    setIsOpen(true);
  }
  return isOpen ? (
    <LineCard {...line} />
  ) : (
    <Touchable aria-expanded={false} onPress={() => setIsOpen(true)} style={styles.folded}>
      <LineSummary line={line} source={line.source} />
    </Touchable>
  );
}

export const EditableLine = memo(FoldingLine);

const styles = StyleSheet.create({
  folded: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
  },
});
