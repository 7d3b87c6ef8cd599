import { useRef, useState } from 'react';
import { useShowError } from './useShowError';

/** What a button does outside a form. A second tap while it runs is ignored, and a failure is shown. */
export function useAction<Arguments extends unknown[]>(
  action: (...given: Arguments) => Promise<unknown>,
) {
  const showError = useShowError();
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...given: Arguments): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setBusy(true);
    try {
      await action(...given);
    } catch (error) {
      showError(error);
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
