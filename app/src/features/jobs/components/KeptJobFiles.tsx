import { useKeptJobFiles } from '../hooks/useKeptJobFiles';

/** Draws nothing. It belongs above the screens, so that it works whichever one is open. */
export function KeptJobFiles() {
  useKeptJobFiles();
  return null;
}
