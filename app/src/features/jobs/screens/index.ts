import type { ScreenSpec } from '../../../shared/navigation';
import { JobFormScreen } from './JobFormScreen';
import { JobScreen } from './JobScreen';
import { JobsScreen } from './JobsScreen';

export const jobScreens: ScreenSpec[] = [
  { name: 'Jobs', path: 'jobs', component: JobsScreen },
  { name: 'Job', path: 'jobs/:id', component: JobScreen },
  { name: 'JobForm', path: 'jobs/form', component: JobFormScreen, permission: 'jobs.write' },
];
