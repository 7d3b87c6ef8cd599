import type { IconName } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

/** One of a few choices, all of them in view. */
export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label?: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}
