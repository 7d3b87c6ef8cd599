import type { LinkingOptions } from '@react-navigation/native';
import type { ScreenSpec, StackRoutes } from '../../shared/navigation';
import { isTab } from './sections';

const pathsOf = (screens: ScreenSpec[]) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linkingFor = (screens: ScreenSpec[]): LinkingOptions<StackRoutes> => ({
  prefixes: [],
  config: {
    path: 'app',
    // Under a screen that was opened by its address, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(screens.filter(({ name }) => isTab(name))) },
      ...pathsOf(screens.filter(({ name }) => !isTab(name))),
    },
  },
});
