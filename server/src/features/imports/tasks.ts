import { sumOf } from '@vanclerk/core';
import { openBusiness, type BusinessContext } from '../../records/context';
import { writeAsServer } from '../../records/write';
import type { Services } from '../../services';
import type { Task } from '../../services/tasks';
import { imports, sheetKey, type ImportRow } from './model';
import { BATCH_ROWS, loadSheet, planRows, readRows } from './rows';

type Named = Pick<ImportRow, 'businessId' | 'id'>;
type Rows = Awaited<ReturnType<typeof readRows>>;

/** The counts say where to go on, so that a task that is run again repeats nothing. */
async function importBatch(context: BusinessContext, id: string, { good, bad }: Rows) {
  const upload = await context.store.get(imports, id);
  const counts = { ...upload.counts, bad: Math.max(upload.counts.bad, bad.length) };
  const start = sumOf(Object.values(counts), count => count) - bad.length;
  const end = Math.min(start + BATCH_ROWS, good.length);

  const plan = await planRows(context, upload, good.slice(start, end));
  await plan.save();
  plan.steps.forEach(step => counts[step.outcome]++);
  counts.bad += plan.bad.length;
  return context.store.update(
    imports,
    id,
    end < good.length
      ? { counts, progress: end / good.length }
      : { counts, progress: 1, status: 'done' },
  );
}

async function importAll(services: Services, upload: ImportRow) {
  const context = await openBusiness(services, upload.businessId);
  const rows = await readRows(context, upload, await loadSheet(context, upload));
  // Each batch is a write of its own, and the team's writes get their turn in between.
  for (let { status } = upload; status === 'running';) {
    ({ status } = await writeAsServer(services, upload.businessId, locked =>
      importBatch(locked, upload.id, rows),
    ));
  }
}

export const runImport: Task<Named> = {
  name: 'run_import',
  maxAttempts: 3,
  async run(services, named, { isLast }) {
    const running = { ...named, status: 'running' } as const;
    const upload = await services.database.findOne(imports, running);
    try {
      await (upload && importAll(services, upload));
    } catch (error) {
      if (isLast) {
        await services.database.update(imports, running, { status: 'failed' });
      }
      throw error;
    }
  },
};

export const forgetImport: Task<Named> = {
  name: 'forget_import',
  async run({ database, files }, named) {
    await database.remove(imports, named);
    await files.remove(sheetKey(named));
  },
};
