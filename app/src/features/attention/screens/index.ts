import type { ScreenSpec } from '../../../shared/navigation';
import { NeedsAttentionScreen } from './NeedsAttentionScreen';

export const attentionScreens: ScreenSpec[] = [
  { name: 'NeedsAttention', path: 'needs-attention', component: NeedsAttentionScreen },
];
