import { useImperativeHandle, useRef, type Ref } from 'react';
import type { FieldHandle } from './field';

/** A ref for the control that takes the focus when a form asks the field for it. */
export function useFocusTarget<Control extends FieldHandle>(ref: Ref<FieldHandle> | undefined) {
  const control = useRef<Control>(null);
  useImperativeHandle(ref, () => ({ focus: () => control.current?.focus() }), []);
  return control;
}
