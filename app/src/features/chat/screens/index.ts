import type { ScreenSpec } from '../../../shared/navigation';
import { ChatScreen } from './ChatScreen';

export const chatScreens: ScreenSpec[] = [
  { name: 'Chat', path: 'assistant', component: ChatScreen, permission: 'chat.use' },
];
