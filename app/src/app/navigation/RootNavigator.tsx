import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../services/workspace';
import type { StackRoutes } from '../../shared/navigation';
import { colors } from '../../theme';
import { linkingFor } from './linking';
import { MainTabs } from './MainTabs';
import { ScreenBoundary } from './ScreenBoundary';
import { screensFor } from './screens';
import { isTab, sectionOf } from './sections';
import { Shell } from './Shell';

const Stack = createNativeStackNavigator<StackRoutes>();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.brand },
};

const screenLayout = ({ children }: { children: ReactNode }) => (
  <ScreenBoundary>{children}</ScreenBoundary>
);

export function RootNavigator() {
  const { t } = useTranslation();
  const { role } = useMember();
  const container = useNavigationContainerRef<StackRoutes>();
  const [current, setCurrent] = useState<string>();
  const noteCurrent = () => setCurrent(container.getCurrentRoute()?.name);

  const { linking, stack } = useMemo(() => {
    const screens = screensFor(role);
    return {
      linking: linkingFor(screens),
      stack: (
        <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          {screens.map(({ name, component }) =>
            isTab(name) ? null : (
              <Stack.Screen key={name} name={name} component={component as ComponentType} />
            ),
          )}
        </Stack.Navigator>
      ),
    };
  }, [role]);

  function titleOf(name: string | undefined) {
    const section = name === 'More' ? name : sectionOf(screensFor(role), name);
    const apart: Record<string, string> = {
      Capture: t('navigation.capture'),
      Chat: t('chat.title'),
      NeedsAttention: t('sync.attention.title'),
    };
    const title = section ? t(`navigation.sections.${section}`) : name && apart[name];
    return title ? `${title} · Vanclerk` : 'Vanclerk';
  }

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (_options, route) => titleOf(route?.name) }}
      onReady={noteCurrent}
      onStateChange={noteCurrent}
    >
      <Shell current={current}>{stack}</Shell>
    </NavigationContainer>
  );
}
