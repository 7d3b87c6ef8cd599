import { realParts } from '@vanclerk/server/realParts';
import { runProcess } from '@vanclerk/server/runProcess';
import { readSettings } from '@vanclerk/server/settings';
import { startServer } from '@vanclerk/server/startServer';
import { createStubReader } from '../../support/stubReader';

// The server's entry point, with a reader that says when it reads. With HOLD_READINGS, readings
// hang until its input ends.
const stub = createStubReader();
if (process.env.HOLD_READINGS) {
  process.stdin.resume().once('end', stub.holds());
}
const reader: any = {
  ...stub,
  read() {
    console.log('Reading');
    return stub.read();
  },
};

await runProcess(async () => {
  const running = await startServer(realParts(readSettings(process.env), { reader }));
  running.app.log.info('Started');
  return running;
});
