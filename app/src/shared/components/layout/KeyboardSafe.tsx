import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills its parent, less what the keyboard covers. Android draws from edge to edge and so resizes
 * nothing by itself. The home bar's room may go under the keyboard.
 */
export function KeyboardSafe({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const view = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={view}
      onLayout={() => view.current?.measureInWindow((_x, y) => setTop(y))}
      style={styles.fill}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top - bottom}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
