import type { ScreenSpec } from '../../../shared/navigation';
import { CardPaymentsScreen } from './CardPaymentsScreen';

export const cardScreens: ScreenSpec[] = [
  {
    name: 'CardPayments',
    path: 'settings/cards',
    component: CardPaymentsScreen,
    permission: 'business.manage',
  },
];
