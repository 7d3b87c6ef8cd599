import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, type Space } from '../../../theme';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text, TextSlot } from './Text';

interface HeadingProps {
  title: string;
  /** Muted words or an element, at the end of the line. */
  trailing?: ReactNode;
  /** A link at the end of the line. */
  action?: Action;
}

type BandProps = HeadingProps & { icon: IconName };

function LineEnd({ trailing, action }: Omit<HeadingProps, 'title'>) {
  return (
    <>
      <TextSlot variant="small" tone="muted" align="right">
        {trailing}
      </TextSlot>
      {action && <Button {...action} variant="link" size="pill" style={styles.link} />}
    </>
  );
}

/** The strip with a red edge that opens a section. It runs from edge to edge. */
export function SectionBand({ icon, title, ...end }: BandProps) {
  return (
    <Row style={styles.band}>
      <View style={styles.edge} />
      <IconTile icon={icon} tone="brand" size={24} />
      <Text variant="small" weight="bold" heading={2} style={styles.bandTitle}>
        {title}
      </Text>
      <LineEnd {...end} />
    </Row>
  );
}

interface SectionProps extends BandProps {
  gap?: Space;
  children: ReactNode;
}

/** A band, and its content inside the gutters. */
export function Section({ gap, children, ...band }: SectionProps) {
  return (
    <View>
      <SectionBand {...band} />
      <Stack gap={gap} style={styles.content}>
        {children}
      </Stack>
    </View>
  );
}

export function SectionHeading({ title, detail, ...end }: HeadingProps & { detail?: string }) {
  return (
    <Row style={styles.heading}>
      <Row grow wrap align="baseline" style={styles.headingWords}>
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        <TextSlot variant="small" tone="muted">
          {detail}
        </TextSlot>
      </Row>
      <LineEnd {...end} />
    </Row>
  );
}

/** The small capitals over a group of rows. `inList` adds the room that it needs between rows. */
export function GroupLabel({
  title,
  trailing,
  inList,
}: Omit<HeadingProps, 'action'> & { inList?: boolean }) {
  return (
    <Row justify="between" style={inList && styles.inList}>
      <Text variant="overline" tone="muted" heading={2}>
        {title}
      </Text>
      <TextSlot variant="smallLabel" tone="secondary">
        {trailing}
      </TextSlot>
    </Row>
  );
}

const styles = StyleSheet.create({
  band: {
    minHeight: 38,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: colors.band,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.lineSoft,
  },
  edge: {
    position: 'absolute',
    left: 0,
    top: -1,
    bottom: -1,
    width: 3,
    backgroundColor: colors.brand,
  },
  bandTitle: { flexGrow: 1, letterSpacing: 0.5, textTransform: 'uppercase' },
  content: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.md },
  // The touch area overhangs, so that a link makes its line no taller.
  link: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  heading: { minHeight: 32 },
  headingWords: { rowGap: 0 },
  inList: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
