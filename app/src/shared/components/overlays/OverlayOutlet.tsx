import { useEffect, useId } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../../theme';
import { useProvided } from '../../hooks/useProvided';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayActionsContext, OverlayStateContext } from './OverlayContext';
import { Toast } from './Toast';

const TAB_BAR_ROOM = 72;

/**
 * Draws the question and the toast. The app has one outlet and each open sheet another, and only
 * the topmost draws: a modal hides what is under it, and iOS presents a second one only from
 * inside the first.
 */
export function OverlayOutlet({ sheet }: { sheet?: string }) {
  const { question, toast, topSheet, clearance } = useProvided(OverlayStateContext);
  const insets = useSafeAreaInsets();
  if (sheet !== topSheet) {
    return null;
  }
  // iOS lays its keyboard over the foot of the app.
  const isAtTop = sheet || Keyboard.isVisible();
  const bottom = Math.max(clearance, insets.bottom + TAB_BAR_ROOM) + spacing.md;
  return (
    <>
      <View
        aria-live="polite"
        style={[styles.toasts, isAtTop ? { top: insets.top + spacing.md } : { bottom }]}
      >
        {toast && <Toast key={toast.id} {...toast} />}
      </View>
      {question && <ConfirmDialog key={question.id} {...question} />}
    </>
  );
}

/** Goes last inside every modal. */
export function ModalOutlet() {
  const id = useId();
  const { addSheet } = useProvided(OverlayActionsContext);
  useEffect(() => addSheet(id), [addSheet, id]);
  return <OverlayOutlet sheet={id} />;
}

const styles = StyleSheet.create({
  toasts: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
