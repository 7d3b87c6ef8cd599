import type { ScreenSpec } from '../../../shared/navigation';
import { JobsScreen } from './JobsScreen';

export const jobScreens: ScreenSpec[] = [{ name: 'Jobs', path: 'jobs', component: JobsScreen }];
