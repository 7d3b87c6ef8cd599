import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

/** What a script of this folder prints, in a process of its own. */
export async function runScript(name: string): Promise<string> {
  const script = fileURLToPath(new URL(name, import.meta.url));
  return (await promisify(execFile)(process.execPath, ['--import', 'tsx', script])).stdout;
}
