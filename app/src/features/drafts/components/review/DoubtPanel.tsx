import { sortBy, sumOf, type ReviewedField } from '@vanclerk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text, Touchable } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { colors, radii, ring, sizes, spacing } from '../../../../theme';
import type { Review } from '../../hooks/useReview';

const MOST_CHOICES = 3;

type Value = string | number;

interface DoubtPanelProps {
  review: Review;
  field: ReviewedField;
  /** What the form holds now. */
  value: unknown;
  isSettled?: boolean;
  onPick(value: Value): void;
  /** The fields in question, where they stand inside the panel. */
  children?: ReactNode;
}

/** Says why the reader is unsure of a field, and offers its readings. Nothing for a field that is sure. */
export function DoubtPanel({
  review,
  field,
  value,
  isSettled = review.isSettled(field),
  onPick,
  children,
}: DoubtPanelProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fields, doubts } = review.draft;
  const doubt = doubts[field];
  if (!doubt) {
    return children;
  }

  const money = (minor: number) => format.money(minor, fields.currency ?? undefined);
  const isDate = field === 'date' || field === 'dueDate';
  const write = (one: Value) =>
    typeof one === 'number' ? money(one) : isDate ? format.date(one) : one;

  const { taxMinor: tax, [field]: read } = fields;
  // A net that was worked out from this very total says nothing for it.
  const isNetRead = Boolean(review.evidence.netMinor?.box);
  const addsUp = isNetRead && read === (fields.netMinor ?? 0) + (tax ?? 0);
  const { alternatives = [], page = null, box = null } = review.evidence[field] ?? {};
  const readings = [
    ...(read === null ? [] : [{ value: read, page, box, addsUp }]),
    ...alternatives.filter(other => other.value !== read),
  ];
  const choices = sortBy(readings, one => Number(!one.addsUp)).slice(0, MOST_CHOICES);

  const net = isNetRead ? fields.netMinor : sumOf(fields.taxes, one => one.netMinor ?? 0);
  const showsSum =
    doubt === 'sums_disagree' &&
    field === 'amountMinor' &&
    !!net &&
    tax !== null &&
    net + tax !== read;
  const label = t(`drafts.fields.${field}`);
  const reason = t(`drafts.doubts.${doubt}`);

  return (
    <Stack style={[styles.panel, isSettled && styles.settled]}>
      {children}
      <Text variant="small" tone={isSettled ? 'secondary' : 'warning'}>
        <Text weight="semibold">
          {children ? reason : t('drafts.choices.about', { field: label, reason })}
        </Text>{' '}
        {t(choices.length > 1 ? 'drafts.choices.which' : 'drafts.choices.check')}
        {showsSum &&
          `\n${t('drafts.choices.sum', { net: money(net), tax: money(tax), total: money(net + tax) })}`}
      </Text>
      <Row
        wrap
        align="stretch"
        role="radiogroup"
        aria-label={t('drafts.choices.label', { field: label })}
      >
        {choices.map(choice => {
          const isChosen = isSettled && choice.value === value;
          const kind = choice.addsUp ? 'addsUp' : choice.value === read ? 'asRead' : 'lessLikely';
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={isChosen}
              activeColor={colors.quiet}
              style={[styles.choice, choice.addsUp && styles.addsUp, isChosen && styles.chosen]}
              onPress={() => {
                onPick(choice.value);
                review.point(field, choice.box ? choice : undefined);
              }}
            >
              <Text variant="label" align="center">
                {write(choice.value)}
              </Text>
              <Text variant="caption" tone={choice.addsUp ? 'success' : 'muted'} align="center">
                {t(`drafts.choices.${kind}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: 10,
    borderWidth: 1,
    borderColor: colors.doubt.border,
    borderRadius: radii.raised,
    backgroundColor: colors.doubt.fill,
  },
  settled: { borderColor: colors.line, backgroundColor: colors.band },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  addsUp: { borderColor: colors.success },
  chosen: { ...ring(colors.success), backgroundColor: colors.successTint },
});
