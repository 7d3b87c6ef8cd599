import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClearOfToasts, Icon, Text, Touchable } from '../../shared/components';
import { useIsWide } from '../../shared/hooks/useIsWide';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { isTab, TABS } from './sections';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  if (useIsWide()) {
    return <View style={{ height: insets.bottom }} />;
  }

  const tabs = state.routeNames.filter(isTab).map((name, index) => {
    const isActive = index === state.index;
    const tone = isActive ? 'brand' : 'muted';
    return (
      <Touchable
        key={name}
        role="link"
        aria-current={isActive && 'page'}
        style={styles.tab}
        onPress={() => navigation.navigate(name)}
      >
        <Icon name={isActive ? TABS[name].activeIcon : TABS[name].icon} size={24} tone={tone} />
        <Text
          variant="caption"
          weight="semibold"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {t(`navigation.sections.${name}`)}
        </Text>
      </Touchable>
    );
  });

  return (
    <ClearOfToasts>
      <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}>
        {tabs.slice(0, 2)}
        <View style={styles.tab}>
          <Touchable
            aria-label={t('navigation.capture')}
            activeColor={colors.brandPressed}
            style={styles.camera}
            onPress={() => navigation.navigate('Capture')}
          >
            <Icon name="camera" size={24} tone="inverse" />
          </Touchable>
        </View>
        {tabs.slice(2)}
      </View>
    </ClearOfToasts>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  camera: {
    ...shadows.medium,
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
});
