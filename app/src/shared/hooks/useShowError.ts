import { useToast } from '../components/overlays/OverlayContext';
import { reasonIn, useErrorText } from './useErrorText';

/** For a failure that has no form to show in. */
export function useShowError() {
  const toast = useToast();
  const textOf = useErrorText();
  return (error: unknown) => toast(reasonIn(textOf(error)), { tone: 'error' });
}
