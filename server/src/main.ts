import { realParts } from './realParts';
import { runProcess } from './runProcess';
import { readSettings } from './settings';
import { startServer } from './startServer';

await runProcess(() => startServer(realParts(readSettings(process.env))));
