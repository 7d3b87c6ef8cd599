import type { ScreenSpec } from '../../../shared/navigation';
import { BusinessDetailsScreen } from './BusinessDetailsScreen';
import { ExpenseCategoriesScreen } from './ExpenseCategoriesScreen';
import { MoreScreen } from './MoreScreen';
import { RatesScreen } from './RatesScreen';
import { SettingsScreen } from './SettingsScreen';

const permission = 'business.manage';

export const settingsScreens: ScreenSpec[] = [
  { name: 'More', path: 'more', component: MoreScreen },
  { name: 'Settings', path: 'settings', component: SettingsScreen },
  {
    name: 'BusinessDetails',
    path: 'settings/business',
    component: BusinessDetailsScreen,
    permission,
  },
  { name: 'Rates', path: 'settings/rates', component: RatesScreen, permission },
  {
    name: 'ExpenseCategories',
    path: 'settings/categories',
    component: ExpenseCategoriesScreen,
    permission,
  },
];
