import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each of a scale's values. A browser draws these much faster than inline ones. */
export function sheetOf<Name extends string, Value>(
  scale: Record<Name, Value>,
  styleOf: (value: Value) => TextStyle,
) {
  const entries = Object.entries<Value>(scale).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, TextStyle>);
}
