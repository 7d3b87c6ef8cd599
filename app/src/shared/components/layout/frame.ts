import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';

/** How much of a desktop's width a screen uses. */
export type ScreenWidth = 'narrow' | 'wide' | 'full';

/** What a header, list or footer stands in. */
export const FrameContext = createContext<ScreenWidth | 'sheet'>('wide');

/** The gutters and greatest width that line a screen's parts up with each other. */
export function useFrameStyle() {
  const frame = useContext(FrameContext);
  return useIsWide() ? [styles.desktop, styles[frame]] : styles.phone;
}

const styles = StyleSheet.create({
  phone: { paddingHorizontal: sizes.gutter },
  desktop: { width: '100%', alignSelf: 'center', paddingHorizontal: sizes.wideGutter },
  narrow: { maxWidth: sizes.narrowContent },
  wide: { maxWidth: sizes.wideContent },
  full: {},
  sheet: {},
});
