import { createContext } from 'react';
import { useProvided } from '../../shared/hooks/useProvided';
import type { Device } from './device';

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = () => useProvided(DeviceContext);
