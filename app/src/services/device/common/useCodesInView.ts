import { useCallback, useEffect, useRef } from 'react';
import type { CameraProps } from '../device';

/** A shaky hand loses a code for some frames. It has left the view only after this long. */
const OUT_OF_VIEW_MS = 1_500;

/** Takes the codes of every frame, and calls `onCode` once each time one comes into view. */
export function useCodesInView(onCode: CameraProps['onCode']) {
  const lastSeen = useRef(new Map<string, number>());
  const listener = useRef(onCode);
  useEffect(() => {
    listener.current = onCode;
  });

  return useCallback((codes: string[]) => {
    const now = Date.now();
    for (const code of codes) {
      const seenAt = lastSeen.current.get(code) ?? -Infinity;
      lastSeen.current.set(code, now);
      if (now - seenAt > OUT_OF_VIEW_MS) listener.current?.(code);
    }
  }, []);
}
