// Prints the address of each module that comes with the package's entry point.
import { register } from 'node:module';

const HOOK = `import { writeSync } from 'node:fs';
  export function load(url, context, next) {
    writeSync(1, url + ' ');
    return next(url, context);
  }`;

await import('@vanclerk/core');
register(`data:text/javascript,${encodeURIComponent(HOOK)}`);
await import('@vanclerk/assistant/documents');
