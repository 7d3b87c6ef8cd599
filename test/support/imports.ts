import { uploadForm } from '@vanclerk/dev/caller';
import { eventually } from './testServer';

export const fileForm = (content: string | Uint8Array) =>
  uploadForm({}, [{ name: 'list.csv', bytes: Buffer.from(content) }]);

export const preview = (caller, kind, content) =>
  caller.post(`/imports?kind=${kind}`, fileForm(content));

/** Resolves with the counts once the import is done. */
export async function confirm(caller, { id }) {
  await caller.post(`/imports/${id}/confirm`);
  return eventually(async () => {
    const { status, counts } = await caller.get(`/imports/${id}`);
    return status === 'done' && counts;
  });
}

export const importFile = async (caller, kind, content) =>
  confirm(caller, await preview(caller, kind, content));

export const listOf = async (caller, kind) =>
  (await caller.get(`/${kind}`)).items.sort((a, b) => a.name.localeCompare(b.name));
