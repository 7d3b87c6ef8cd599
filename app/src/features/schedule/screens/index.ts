import type { ScreenSpec } from '../../../shared/navigation';
import { ScheduleScreen } from './ScheduleScreen';

export const scheduleScreens: ScreenSpec[] = [
  { name: 'Schedule', path: 'schedule', component: ScheduleScreen },
];
