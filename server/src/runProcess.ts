import closeWithGrace from 'close-with-grace';
import { SetupError } from './settings';

const SHUTDOWN_MS = 30_000;

/** Runs an entry point until a signal stops it. A mistake in the set-up ends it with one plain message. */
export async function runProcess(start: () => Promise<{ stop(): Promise<void> }>): Promise<void> {
  try {
    const running = await start();
    closeWithGrace({ delay: SHUTDOWN_MS }, async ({ err }) => {
      if (err) {
        console.error(err.stack);
      }
      await running.stop();
    });
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
