import { can, type Role } from '@vanclerk/core';
import { attentionScreens } from '../../features/attention/screens';
import { expenseScreens } from '../../features/expenses/screens';
import type { ScreenSpec } from '../../shared/navigation';

const SCREENS: ScreenSpec[] = [
  // One line a feature.
  ...attentionScreens,
  ...expenseScreens,
];

export const screensFor = (role: Role) =>
  SCREENS.filter(({ permission }) => !permission || can(role, permission));
