import { randomUUID } from 'node:crypto';
import type { Attachment, AttachmentLinks, Member, NewBusiness, NewInvite } from '@vanclerk/core';
import { users } from '@vanclerk/server/features/accounts/model';
import { startSession } from '@vanclerk/server/features/accounts/sessions';
import type { FastifyInstance, InjectOptions } from 'fastify';

interface Saved {
  id: string;
}

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export function uploadForm(fields: Record<string, string>, files: NamedFile[]): FormData {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  files.forEach(({ name, bytes }) => form.append('file', new Blob([Buffer.from(bytes)]), name));
  return form;
}

/** Calls the API in-process as one person. `request` gives any answer; the others throw on a refusal. */
export function createCaller(app: FastifyInstance, token?: string) {
  const request = (
    method: InjectOptions['method'],
    url: string,
    payload?: object,
    headers: Record<string, string> = {},
  ) =>
    app.inject({
      method,
      url,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });

  async function call<Result>(...given: Parameters<typeof request>): Promise<Result> {
    const { statusCode, body } = await request(...given);
    if (statusCode >= 400) {
      throw new Error(`${given[0]} ${given[1]} gave ${statusCode}: ${body}`);
    }
    return JSON.parse(body || 'null');
  }

  return {
    request,
    get: <Result = Saved>(url: string) => call<Result>('GET', url),
    post: <Result = Saved>(url: string, body: object = {}) => call<Result>('POST', url, body),
    patch: <Result = Saved>(url: string, body: object) => call<Result>('PATCH', url, body),
    put: (url: string, body: object) => call<null>('PUT', url, body),
    delete: (url: string) => call<null>('DELETE', url),
    upload: (fields: Record<string, string>, ...files: NamedFile[]) =>
      call<Attachment & AttachmentLinks>('POST', '/attachments', uploadForm(fields, files)),
  };
}

/** A person with a session, without the round through the mail. */
export async function signInDirectly(app: FastifyInstance, email: string) {
  const { database, clock } = app.services;
  const known = await database.findOne(users, { email });
  const user = known ?? { id: randomUUID(), email, createdAt: clock() };
  await database.insert(users, known ? [] : [user]);
  const tokens = await startSession(app.services, user.id);
  return { ...createCaller(app, tokens.token), app, email, tokens };
}

export type MemberCaller = Awaited<ReturnType<typeof signInDirectly>> & { member: Member };

export async function startBusiness(
  app: FastifyInstance,
  email: string,
  business: NewBusiness,
): Promise<MemberCaller> {
  const owner = await signInDirectly(app, email);
  await owner.post('/businesses', business);
  const { items } = await owner.get<{ items: [Member] }>('/members');
  return { ...owner, member: items[0] };
}

export async function addMember(admin: MemberCaller, invite: NewInvite): Promise<MemberCaller> {
  const { id: inviteId } = await admin.post('/invites', invite);
  const person = await signInDirectly(admin.app, invite.email);
  return { ...person, member: await person.post<Member>('/invites/accept', { inviteId }) };
}
