import type { ScreenSpec } from '../../../shared/navigation';
import { CaptureScreen } from './CaptureScreen';

export const captureScreens: ScreenSpec[] = [
  { name: 'Capture', path: 'capture', component: CaptureScreen },
];
