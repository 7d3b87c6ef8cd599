import { useEffect, useId, useRef, type ReactNode } from 'react';
import { Dimensions, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useProvided } from '../../hooks/useProvided';
import { OverlayActionsContext } from './OverlayContext';

/** Wraps controls at the foot of a phone's screen, so that toasts show above them. */
export function ClearOfToasts({ children }: { children: ReactNode }) {
  const { keepClear } = useProvided(OverlayActionsContext);
  const isWide = useIsWide();
  const id = useId();
  const view = useRef<View>(null);
  useEffect(() => () => keepClear(id, 0), [keepClear, id]);

  // A screen that is hidden behind another measures no height.
  const claim = () =>
    view.current?.measureInWindow((_x, y, _width, height) =>
      keepClear(id, height && !isWide ? Dimensions.get('window').height - y : 0),
    );

  return (
    <View ref={view} onLayout={claim}>
      {children}
    </View>
  );
}
