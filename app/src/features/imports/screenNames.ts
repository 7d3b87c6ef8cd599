export const IMPORT_SCREENS = { clients: 'ImportClients', parts: 'ImportParts' } as const;
