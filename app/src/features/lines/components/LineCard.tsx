import { lineTotal, type Line } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AmountField,
  Button,
  IconButton,
  QuantityField,
  Row,
  Text,
} from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { colors, radii, sizes, spacing } from '../../../theme';
import { figuresOf } from '../figures';
import type { LineList } from '../hooks/useLineList';
import { LINE_ICONS, type LineSort } from '../kinds';
import { DescriptionInput } from './DescriptionInput';
import { DiscountField } from './DiscountField';

/** Plain values, because the form copies its lines on each change. */
export interface LineCardProps extends Omit<Line, 'id' | 'partId'> {
  list: LineList;
  index: number;
  descriptionError?: string;
  qtyError?: string;
  priceError?: string;
  source?: string;
  /** Set on the line that was just added, which takes the focus. */
  addedAs?: LineSort;
}

export function LineCard({ list, index, addedAs, ...line }: LineCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const isDiscount = line.kind === 'text' && (line.unitPriceMinor ?? 0) < 0;
  const [sort] = useState(addedAs ?? (isDiscount ? 'discount' : line.kind));
  const PriceField = sort === 'discount' ? DiscountField : AmountField;
  const price = list.control(index, 'unitPriceMinor');

  return (
    <View
      role="group"
      aria-label={t('lines.line', { number: index + 1 })}
      style={[styles.card, isWide && styles.wideCard]}
    >
      <View style={isWide ? styles.wideWords : styles.words}>
        <DescriptionInput
          {...list.control(index, 'description')}
          icon={LINE_ICONS[sort]}
          value={line.description}
          error={line.descriptionError}
          hint={line.source}
          autoFocus={addedAs === 'text'}
        />
      </View>
      <Row align="start" wrap style={isWide && styles.wideFigures}>
        <View style={styles.qty}>
          <QuantityField
            {...list.control(index, 'qty')}
            label={t(sort === 'labour' ? 'lines.fields.hours' : 'lines.fields.qty')}
            value={line.qty}
            error={line.qtyError}
            autoFocus={addedAs === 'labour'}
          />
        </View>
        <View style={styles.price}>
          <PriceField
            {...price}
            signed={sort !== 'discount'}
            label={t(`lines.prices.${sort}`)}
            value={line.unitPriceMinor}
            error={line.priceError}
            autoFocus={addedAs === 'discount'}
          />
        </View>
        <View style={styles.total}>
          {line.unitPriceMinor === null && sort !== 'discount' ? (
            <Button
              variant="link"
              size="pill"
              label={t('lines.markFree')}
              onPress={() => price.onChange(0)}
            />
          ) : (
            <Text variant="amount">{format.money(lineTotal(figuresOf(line)))}</Text>
          )}
        </View>
      </Row>
      <IconButton
        icon="trash-outline"
        iconSize={19}
        variant="muted"
        label={t('lines.remove')}
        onPress={() => list.remove(index)}
        style={[styles.remove, isWide && styles.wideRemove]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    paddingBottom: 10,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
  },
  wideCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingTop: 10,
    paddingRight: sizes.touch + spacing.sm,
  },
  words: { marginRight: sizes.touch - spacing.md },
  wideWords: { flexGrow: 1, flexBasis: 200, paddingTop: 3 },
  wideFigures: { flexBasis: 370, flexShrink: 1 },
  qty: { flexGrow: 1, flexBasis: 76 },
  price: { flexGrow: 2, flexBasis: 112 },
  total: {
    flexGrow: 1,
    minWidth: 96,
    minHeight: sizes.control,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  remove: { position: 'absolute', top: 0, right: 0 },
  wideRemove: { top: 13, right: spacing.xs },
});
