import { useRef, useState } from 'react';
import { useToast } from '../components';
import { reasonIn, useErrorText } from './useErrorText';

/** What a button does outside a form. A second tap while it runs is ignored, and a failure is shown. */
export function useAction<Arguments extends unknown[]>(
  action: (...given: Arguments) => Promise<unknown>,
) {
  const toast = useToast();
  const textOf = useErrorText();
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
      toast(reasonIn(textOf(error)), { tone: 'error' });
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
