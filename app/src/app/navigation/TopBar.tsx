import { useNavigation } from '@react-navigation/native';
import { awaitsReview, sumOf } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCollection, useIsOnline, useMember } from '../../services/workspace';
import {
  ActionMenu,
  Avatar,
  Button,
  IconButton,
  Logo,
  Row,
  Text,
  Touchable,
} from '../../shared/components';
import { colors, radii, sizes, spacing } from '../../theme';
import { screensFor } from './screens';
import { openSection, sectionOf, SECTIONS, type Section } from './sections';
import { roomForItem, TopBarItem } from './TopBarItem';

/** From this width the two buttons have their labels. */
const ROOMY = 1380;

/** For the drafts' count and the chevron of "More". */
const MARKS_WIDTH = 56;

/** What the logo and the buttons take, until the bar has been measured. */
const USUAL_ENDS_WIDTH = 560;

/** The desktop's navigation. `current` is the name of the screen in view. */
export function TopBar({ current }: { current: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(width - USUAL_ENDS_WIDTH);
  const draftCount = useCollection('drafts').all.filter(awaitsReview).length;

  const screens = screensFor(member.role);
  const itemFor = (name: Section) => ({
    label: t(`navigation.sections.${name}`),
    isActive: name === sectionOf(screens, current),
    count: name === 'Drafts' ? draftCount : 0,
    onPress: () => openSection(navigation, name),
  });
  const more = t('navigation.sections.More');
  const spare = room - roomForItem(more, fontScale) - MARKS_WIDTH;
  const all = SECTIONS.filter(name => sectionOf(screens, name)).map(itemFor);
  const items = all.filter(
    (_, index) =>
      sumOf(all.slice(0, index + 1), ({ label }) => roomForItem(label, fontScale)) <= spare,
  );
  const overflow = all.slice(items.length);
  const assistant = {
    icon: 'sparkles',
    label: t('navigation.askAssistant'),
    disabled: !isOnline,
    onPress: () => navigation.navigate('Chat'),
  } as const;
  const capture = {
    icon: 'camera-outline',
    label: t('navigation.capture'),
    onPress: () => navigation.navigate('Capture'),
  } as const;

  return (
    <Row role="banner" style={styles.bar}>
      <Logo size={40} />
      <Text variant="title" style={styles.name}>
        Vanclerk
      </Text>
      <Row
        role="navigation"
        gap="xs"
        grow
        onLayout={event => setRoom(event.nativeEvent.layout.width)}
      >
        {items.map(item => (
          <TopBarItem key={item.label} {...item} />
        ))}
        <ActionMenu
          title={more}
          actions={overflow}
          renderTrigger={open => (
            <TopBarItem
              label={more}
              isActive={overflow.some(item => item.isActive)}
              opensMenu
              onPress={open}
            />
          )}
        />
      </Row>
      {width >= ROOMY ? (
        <Button {...assistant} variant="secondary" />
      ) : (
        <IconButton {...assistant} variant="quiet" />
      )}
      {width >= ROOMY ? (
        <Button {...capture} variant="tinted" />
      ) : (
        <IconButton {...capture} variant="tinted" />
      )}
      <Touchable
        aria-label={t('navigation.sections.Settings')}
        style={styles.avatar}
        onPress={() => openSection(navigation, 'Settings')}
      >
        <Avatar name={member.name} tone="brand" size={sizes.touch} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: spacing.md,
    paddingHorizontal: sizes.wideGutter,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  name: { marginRight: spacing.lg },
  avatar: { borderRadius: radii.full },
});
