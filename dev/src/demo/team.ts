import type { NewBusiness, NewInvite } from '@vanclerk/core';
import type { FastifyInstance } from 'fastify';
import { addMember, startBusiness, type MemberCaller } from '../caller';

export const TEAM = {
  dana: { name: 'Dana Whitfield', email: 'dana@brightwell.example', role: 'admin' },
  priya: { name: 'Priya Raman', email: 'priya@brightwell.example', role: 'dispatcher' },
  marco: { name: 'Marco Ruiz', email: 'marco@brightwell.example', role: 'technician' },
  tess: { name: 'Tess Okafor', email: 'tess@brightwell.example', role: 'technician' },
  sam: { name: 'Sam Becker', email: 'sam@brightwell.example', role: 'technician' },
  jonah: { name: 'Jonah Pike', email: 'jonah@brightwell.example', role: 'technician' },
} satisfies Record<string, NewInvite>;

export const BUSINESS: NewBusiness = {
  name: 'Brightwell Home Services',
  ownerName: TEAM.dana.name,
  currency: 'USD',
  locale: 'en',
  country: 'US',
  // The developer's own, so that the demo's today is theirs.
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export type Team = Record<keyof typeof TEAM, MemberCaller>;

export async function seedTeam(app: FastifyInstance): Promise<Team> {
  const dana = await startBusiness(app, TEAM.dana.email, BUSINESS);
  return {
    dana,
    priya: await addMember(dana, TEAM.priya),
    marco: await addMember(dana, TEAM.marco),
    tess: await addMember(dana, TEAM.tess),
    sam: await addMember(dana, TEAM.sam),
    jonah: await addMember(dana, TEAM.jonah),
  };
}
