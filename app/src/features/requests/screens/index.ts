import type { ScreenSpec } from '../../../shared/navigation';
import { RequestFormScreen } from './RequestFormScreen';
import { RequestScreen } from './RequestScreen';
import { RequestsScreen } from './RequestsScreen';

export const requestScreens: ScreenSpec[] = [
  { name: 'Requests', path: 'requests', component: RequestsScreen },
  { name: 'RequestForm', path: 'requests/form', component: RequestFormScreen },
  { name: 'Request', path: 'requests/:id', component: RequestScreen },
];
