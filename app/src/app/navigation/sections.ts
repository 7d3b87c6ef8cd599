import type { NavigationProp } from '@react-navigation/native';
import type { IconName } from '../../shared/components';
import type { ScreenSpec, StackRoutes, TabRoutes } from '../../shared/navigation';

export const TABS = {
  Today: { icon: 'home-outline', activeIcon: 'home' },
  Schedule: { icon: 'calendar-outline', activeIcon: 'calendar' },
  Expenses: { icon: 'receipt-outline', activeIcon: 'receipt' },
  More: { icon: 'grid-outline', activeIcon: 'grid' },
} satisfies Record<keyof TabRoutes, { icon: IconName; activeIcon: IconName }>;

export const TAB_NAMES = Object.keys(TABS) as (keyof TabRoutes)[];

export const isTab = (name: string): name is keyof TabRoutes => name in TABS;

/** The top bar's items, in order. Those that don't fit go under "More". */
export const SECTIONS = [
  'Today',
  'Schedule',
  'Drafts',
  'Expenses',
  'Clients',
  'Jobs',
  'Invoices',
  'Requests',
  'Quotes',
  'Parts',
  'Settings',
] as const;

export type Section = (typeof SECTIONS)[number];

/** The section that a screen belongs to: the one whose address starts as the screen's does. */
export function sectionOf(screens: ScreenSpec[], name: string | undefined): Section | undefined {
  const area = screens.find(screen => screen.name === name)?.path.split('/')[0];
  const first = screens.find(screen => screen.path === area);
  return SECTIONS.find(section => section === first?.name);
}

/** Goes back to a section that is already open, so that the stack doesn't grow all day. */
export function openSection(
  navigation: Pick<NavigationProp<StackRoutes>, 'navigate'>,
  name: Section,
) {
  if (isTab(name)) {
    navigation.navigate('Tabs', { screen: name }, { pop: true });
  } else {
    navigation.navigate(name, undefined, { pop: true });
  }
}
