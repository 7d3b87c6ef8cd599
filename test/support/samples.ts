import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { eventually } from './testServer';

export const EXPENSE = { vendor: 'Harlow Hardware', date: '2026-10-15', amountMinor: 10530 };

/** A small JPEG that is different each time. */
export async function anyPhoto(name = 'photo.jpg') {
  const raw = { width: 48, height: 64, channels: 3 } as const;
  return {
    name,
    bytes: await sharp(randomBytes(48 * 64 * 3), { raw })
      .jpeg()
      .toBuffer(),
  };
}

export const whenRead = (caller, id) =>
  eventually(async () => {
    const draft = await caller.get(`/drafts/${id}`);
    return draft.status !== 'processing' && draft;
  });

/** Uploads a document and asks for its draft, without waiting for the reading. */
export async function startDraft(caller, { docType = 'receipt', file = undefined } = {}) {
  const attachment = await caller.upload({ kind: 'capture' }, file ?? (await anyPhoto()));
  return caller.post('/drafts', { sourceAttachmentId: attachment.id, docType });
}

export const readDraft = async (caller, options = {}) =>
  whenRead(caller, (await startDraft(caller, options)).id);
