import { useCallback, useEffect, useRef } from 'react';
import type { CameraProps } from '../device';

/** A shaky hand loses a code for some frames. It has left the view only after this long. */
const OUT_OF_VIEW_MS = 1_500;
const TICK_MS = 250;

/** Takes the codes of every frame, and calls `onCode` once each time one comes into view. */
export function useCodesInView(onCode: CameraProps['onCode'], isLooking: boolean) {
  const lastSeen = useRef(new Map<string, number>());
  const listener = useRef(onCode);
  useEffect(() => {
    listener.current = onCode;
  });

  // This clock stands still while the camera is off or the app is busy, so neither makes a second scan.
  const lookedMs = useRef(0);
  const isScanning = isLooking && onCode !== undefined;
  useEffect(() => {
    if (!isScanning) return;
    const ticking = setInterval(() => (lookedMs.current += TICK_MS), TICK_MS);
    return () => clearInterval(ticking);
  }, [isScanning]);

  return useCallback((codes: string[]) => {
    const now = lookedMs.current;
    for (const code of codes) {
      const seenAt = lastSeen.current.get(code) ?? -Infinity;
      lastSeen.current.set(code, now);
      if (now - seenAt > OUT_OF_VIEW_MS) listener.current?.(code);
    }
  }, []);
}
