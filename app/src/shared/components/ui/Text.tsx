import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  fontWeights,
  textTones,
  typography,
  type FontWeight,
  type TextTone,
  type TextVariant,
} from '../../../theme';
import { sheetOf } from './sheetOf';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** A colour of the theme that no tone names. */
  color?: string;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Makes it a heading of that level for screen readers. */
  heading?: 1 | 2 | 3;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

const IsNested = createContext(false);

/** Inside another Text it inherits whatever it doesn't set. */
export function Text({
  variant,
  tone,
  color,
  weight,
  align,
  heading,
  grow,
  style,
  children,
  ...rest
}: TextProps) {
  const isNested = useContext(IsNested);
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        !isNested && styles.base,
        variant && variants[variant],
        tone && inks[tone],
        weight && weights[weight],
        color !== undefined && { color },
        align && { textAlign: align },
        grow && styles.grow,
        style,
      ]}
    >
      {typeof children === 'object' ? <IsNested value>{children}</IsNested> : children}
    </NativeText>
  );
}

/** For a prop that takes words or an element: words get the given look, an element keeps its own. */
export function TextSlot({ children, ...look }: TextProps): ReactNode {
  if (children === '') {
    return null;
  }
  const isWords = typeof children === 'string' || typeof children === 'number';
  return isWords ? <Text {...look}>{children}</Text> : children;
}

const variants = StyleSheet.create(typography);
const inks = sheetOf(textTones, color => ({ color }));
const weights = sheetOf(fontWeights, fontWeight => ({ fontWeight }));

const styles = StyleSheet.create({
  base: { ...typography.body, color: textTones.default, flexShrink: 1 },
  grow: { flex: 1 },
});
