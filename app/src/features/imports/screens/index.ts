import type { ScreenSpec } from '../../../shared/navigation';
import { ImportScreen } from './ImportScreen';

export const importScreens: ScreenSpec[] = [
  { name: 'Import', path: 'import/:kind', component: ImportScreen, permission: 'parts.write' },
];
