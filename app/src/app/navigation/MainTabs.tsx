import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useMember } from '../../services/workspace';
import type { TabRoutes } from '../../shared/navigation';
import { CoveredEdge } from './CoveredEdge';
import { ScreenBoundary } from './ScreenBoundary';
import { screensFor } from './screens';
import { TAB_NAMES } from './sections';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const screenLayout = ({ children }: { children: ReactNode }) => (
  <TabScene>
    <CoveredEdge edge="bottom">
      <ScreenBoundary>{children}</ScreenBoundary>
    </CoveredEdge>
  </TabScene>
);

export function MainTabs() {
  const screens = screensFor(useMember().role);
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={screenLayout}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      {TAB_NAMES.map(name => {
        const component = screens.find(screen => screen.name === name)?.component;
        return (
          component && <Tab.Screen key={name} name={name} component={component as ComponentType} />
        );
      })}
    </Tab.Navigator>
  );
}
