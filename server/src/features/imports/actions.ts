import {
  assertCan,
  identifiesRows,
  IMPORT_FIELDS,
  IMPORT_PERMISSIONS,
  invalid,
  notFound,
  Refusal,
  shift,
  type ImportField,
  type ImportPatch,
} from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { enqueue } from '../../services/tasks';
import { imports, NOTHING_YET, type ImportRow } from './model';
import { forgetImport, runImport } from './tasks';

/** Only whoever uploaded a file gets to it. */
export async function getOwnImport({ store, member }: MemberContext, id: string) {
  const upload = await store.findOne(imports, { id, createdBy: member.id });
  if (!upload) {
    throw notFound();
  }
  assertCan(member.role, IMPORT_PERMISSIONS[upload.kind]);
  return upload;
}

export async function createImport(
  { store, member, now }: MemberContext,
  input: Pick<ImportRow, 'kind' | 'hasHeadings' | 'columns'>,
) {
  const { businessId, id } = await store.create(imports, {
    ...input,
    status: 'preview',
    progress: 0,
    counts: NOTHING_YET,
    createdBy: member.id,
  });
  await enqueue(store, forgetImport, { businessId, id }, { runAt: shift(now, 2, 'day') });
  return { id };
}

export async function changeImport(context: MemberContext, id: string, patch: ImportPatch) {
  const { kind, status } = await getOwnImport(context, id);
  if (status !== 'preview') {
    throw new Refusal('conflict', 'imports.alreadyConfirmed');
  }
  const offered: readonly ImportField[] = IMPORT_FIELDS[kind];
  const chosen = patch.columns?.filter(name => name !== null) ?? [];
  if (chosen.some((name, index) => !offered.includes(name) || chosen.indexOf(name) < index)) {
    throw invalid('columns', 'validation.invalid');
  }
  return context.store.update(imports, id, patch);
}

/** Confirming again takes up an import that broke off, and does nothing to one that is done. */
export async function confirmImport(context: MemberContext, id: string) {
  const { store } = context;
  const { businessId, status, columns } = await getOwnImport(context, id);
  if (!identifiesRows(columns)) {
    throw invalid('columns', 'imports.columns.needName');
  }
  if (status !== 'done') {
    await store.update(imports, id, { status: 'running' });
    await enqueue(store, runImport, { businessId, id }, { key: `import-${id}` });
  }
  return { id };
}
