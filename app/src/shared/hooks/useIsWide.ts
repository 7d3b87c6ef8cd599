import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { sizes } from '../../theme';

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isWide = () => Dimensions.get('window').width >= sizes.wideFrom;

/** Whether the window has room for the desktop layout. Renders again only when that changes. */
export const useIsWide = () => useSyncExternalStore(subscribe, isWide);
