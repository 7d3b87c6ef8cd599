import { useConfirm, type ConfirmOptions } from '../components/overlays/OverlayContext';
import { useAction } from './useAction';

/** As `useAction`, for what can't be undone: it asks first. */
export function useDestructiveAction<Arguments extends unknown[]>(
  question: Omit<ConfirmOptions, 'destructive'>,
  action: (...given: Arguments) => unknown,
) {
  const confirm = useConfirm();
  return useAction(
    async (...given: Arguments) =>
      (await confirm({ ...question, destructive: true })) && action(...given),
  );
}
