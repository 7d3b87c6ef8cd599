import type { ScreenSpec } from '../../../shared/navigation';
import { TodayScreen } from './TodayScreen';

export const todayScreens: ScreenSpec[] = [{ name: 'Today', path: '', component: TodayScreen }];
