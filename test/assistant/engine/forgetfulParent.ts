// Prints its child's id, and ends without closing the pool.
import { createProcessPool } from '../../../assistant/src/documents/processes/processPool';

const pool = createProcessPool<any>({
  tasks: new URL('./unrulyTasks.ts', import.meta.url),
  processes: 1,
  keepWarm: true,
  timeoutMs: 30_000,
  mostMegabytes: 200,
});
process.stdout.write(String(await pool.run('pid', undefined)));
