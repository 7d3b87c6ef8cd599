import { IMPORT_PERMISSIONS } from '@vanclerk/core';
import type { ScreenSpec } from '../../../shared/navigation';
import { ImportClientsScreen, ImportPartsScreen } from './ImportScreen';

export const importScreens: ScreenSpec[] = [
  {
    name: 'ImportClients',
    path: 'clients/import',
    component: ImportClientsScreen,
    permission: IMPORT_PERMISSIONS.clients,
  },
  {
    name: 'ImportParts',
    path: 'parts/import',
    component: ImportPartsScreen,
    permission: IMPORT_PERMISSIONS.parts,
  },
];
