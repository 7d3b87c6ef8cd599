import type { ScreenSpec } from '../../../shared/navigation';
import { PartFormScreen } from './PartFormScreen';
import { PartScreen } from './PartScreen';
import { PartsScreen } from './PartsScreen';
import { ScanScreen } from './ScanScreen';

export const partScreens: ScreenSpec[] = [
  { name: 'Parts', path: 'parts', component: PartsScreen },
  { name: 'PartForm', path: 'parts/form', component: PartFormScreen },
  { name: 'Scan', path: 'parts/scan', component: ScanScreen },
  { name: 'Part', path: 'parts/:id', component: PartScreen },
];
