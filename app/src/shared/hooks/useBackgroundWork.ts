import { useEffect } from 'react';

/** Long enough for the screen to be drawn, and for the changes of one save to arrive together. */
const DELAY_MS = 50;

/** Runs `work` after the screen has been drawn, and aborts it when there is newer work. Memoise it. */
export function useBackgroundWork(work: (signal: AbortSignal) => unknown): void {
  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(() => work(controller.signal), DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [work]);
}
