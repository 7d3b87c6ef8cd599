import { fold, sortBy } from '@vanclerk/core';
import { useMemo } from 'react';
import { useCollection } from '../../../services/workspace';

/** The team by name. A removed member isn't among the active, but still has a name. */
export function useTeam() {
  const members = useCollection('members');
  return useMemo(() => {
    const nameOf = (id: string | null | undefined) => members.get(id)?.name ?? '';
    return {
      active: sortBy(members.where('active', true), member => fold(member.name)),
      nameOf,
      firstNameOf: (id: string | null | undefined) => nameOf(id).split(' ')[0] ?? '',
    };
  }, [members]);
}
