import type { ScreenSpec } from '../../../shared/navigation';
import { DraftsScreen } from './DraftsScreen';
import { ReviewScreen } from './ReviewScreen';

export const draftScreens: ScreenSpec[] = [
  { name: 'Drafts', path: 'drafts', component: DraftsScreen },
  { name: 'Review', path: 'drafts/:id', component: ReviewScreen },
];
