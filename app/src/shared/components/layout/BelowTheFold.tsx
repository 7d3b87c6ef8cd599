import { useCallback, useState, type ReactNode } from 'react';
import { useBackgroundWork } from '../../hooks/useBackgroundWork';

/** For what lies out of sight when a screen opens. It is drawn just after the rest has shown. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const [isDue, setIsDue] = useState(false);
  useBackgroundWork(useCallback(() => setIsDue(true), []));
  return isDue && children;
}
