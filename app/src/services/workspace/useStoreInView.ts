import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';

interface ScreenFocus {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

/** What lies outside the screens is always in view. */
export const ScreenFocusContext = createContext<ScreenFocus>({
  isFocused: () => true,
  addListener: () => () => {},
});

/** Follows a store only while the caller's screen is in view. A covered screen catches up on its return. */
export function useStoreInView<Value>(
  subscribe: (onChange: () => void) => () => void,
  read: () => Value,
): Value {
  const screen = useContext(ScreenFocusContext);
  const subscribeInView = useCallback(
    (onChange: () => void) => {
      const stops = [
        subscribe(() => screen.isFocused() && onChange()),
        screen.addListener('focus', onChange),
      ];
      return () => stops.forEach(stop => stop());
    },
    [subscribe, screen],
  );
  return useSyncExternalStore(subscribeInView, read);
}
