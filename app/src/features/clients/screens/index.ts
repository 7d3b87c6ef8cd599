import type { ScreenSpec } from '../../../shared/navigation';
import { ClientFormScreen } from './ClientFormScreen';
import { ClientScreen } from './ClientScreen';
import { ClientsScreen } from './ClientsScreen';

export const clientScreens: ScreenSpec[] = [
  { name: 'Clients', path: 'clients', component: ClientsScreen },
  {
    name: 'ClientForm',
    path: 'clients/form',
    component: ClientFormScreen,
    permission: 'clients.write',
  },
  { name: 'Client', path: 'clients/:id', component: ClientScreen },
];
