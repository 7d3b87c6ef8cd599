import type { DocType } from '@vanclerk/core';
import { todayOf, type BusinessContext } from '../../records/context';
import { attachments } from './model';
import { readFiles } from './storage';

/** What the reader makes of an attachment. It is slow, so never inside a write. */
export async function readDocument(
  context: BusinessContext,
  attachmentId: string,
  docType: DocType,
) {
  const { services, store, business } = context;
  const { name, address, country, currency, locale: language } = business;
  const files = await readFiles(services, await store.get(attachments, attachmentId));
  return services.reader.read(
    files.map(file => file.bytes),
    { docType, today: todayOf(context), business: { name, address, country, currency, language } },
  );
}
