import { tinykeys } from 'tinykeys';
import type { Device } from '../device';
import { isTyping } from './isTyping';

/** A field keeps its letters, arrows and Enter. */
const belongsToField = (event: KeyboardEvent) =>
  isTyping(event) && !(event.ctrlKey || event.metaKey || event.altKey || event.key === 'Escape');

const onPress = (action: () => void) => (event: KeyboardEvent) => {
  if (belongsToField(event)) return;
  event.preventDefault();
  // A key held a little too long must not confirm the next draft as well.
  if (!event.repeat) action();
};

export const listenForKeys: Device['listenForKeys'] = shortcuts => {
  const bindings = Object.entries(shortcuts).map(([keys, action]) => [
    keys.replace('Mod+', '$mod+'),
    onPress(action),
  ]);
  // Captures, because react-native-web's text inputs stop key events from bubbling.
  return tinykeys(window, Object.fromEntries(bindings), { capture: true });
};
