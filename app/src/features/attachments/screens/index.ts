import type { ScreenSpec } from '../../../shared/navigation';
import { FileScreen } from './FileScreen';

export const attachmentScreens: ScreenSpec[] = [
  { name: 'File', path: 'files/:id', component: FileScreen },
];
