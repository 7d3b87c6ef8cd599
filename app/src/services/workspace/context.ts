import {
  can,
  type Business,
  type CalendarDate,
  type Member,
  type Permission,
} from '@vanclerk/core';
import { createContext } from 'react';
import { useProvided } from '../../shared/hooks/useProvided';
import type { Workspace } from './workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);
export const BusinessContext = createContext<Business | null>(null);
export const MemberContext = createContext<Member | null>(null);
export const TodayContext = createContext<CalendarDate | null>(null);

export const useWorkspace = () => useProvided(WorkspaceContext);

export const useBusiness = () => useProvided(BusinessContext);

/** The member who is signed in. */
export const useMember = () => useProvided(MemberContext);

/** The date in the business's zone. It changes at midnight. */
export const useToday = () => useProvided(TodayContext);

export const useCan = (permission: Permission) => can(useMember().role, permission);

/** For every change to a record. */
export const useWrites = () => useWorkspace().writes;

/** For what only works online: the chat, a checkout, a signed link. */
export const useSend = () => useWorkspace().send;
