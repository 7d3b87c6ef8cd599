import { createContext } from 'react';
import { useStore } from 'zustand';
import { useProvided } from '../../shared/hooks/useProvided';
import type { Session } from './session';

export const SessionContext = createContext<Session | null>(null);

export const useSession = () => useProvided(SessionContext);

export const useIdentity = () => useStore(useSession().state, state => state.identity);
