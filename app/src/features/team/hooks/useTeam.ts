import { fold, oncePer, sortBy, type Member } from '@vanclerk/core';
import { useCollection, type Collection } from '../../../services/workspace';

const teamOf = oncePer((members: Collection<Member>) => {
  const nameOf = (id: string | null | undefined) => members.get(id)?.name ?? '';
  return {
    active: sortBy(members.where('active', true), member => fold(member.name)),
    isActive: (id: string) => members.get(id)?.active ?? false,
    nameOf,
    firstNameOf: (id: string | null | undefined) => nameOf(id).split(' ')[0] ?? '',
  };
});

/** The team by name. A removed member isn't among the active, but still has a name. */
export const useTeam = () => teamOf(useCollection('members'));
