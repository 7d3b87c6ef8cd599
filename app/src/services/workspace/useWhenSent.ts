import { Refusal } from '@vanclerk/core';
import { useWorkspace } from './context';

const PATIENCE_MS = 15_000;

/** Resolves once the server has all of this device's changes to a record, for work that is done there. */
export function useWhenSent() {
  const { queue } = useWorkspace().sync;
  const isSent = (id: string) =>
    queue.entries.every(
      ({ state, effects }) => state === 'sent' || effects.every(effect => effect.id !== id),
    );

  return (id: string) =>
    new Promise<void>((resolve, reject) => {
      const timer = setTimeout(end, isSent(id) ? 0 : PATIENCE_MS);
      const unsubscribe = queue.state.subscribe(() => isSent(id) && end());
      function end() {
        clearTimeout(timer);
        unsubscribe();
        return isSent(id) ? resolve() : reject(new Refusal('conflict', 'delivery.rules.unsent'));
      }
    });
}
