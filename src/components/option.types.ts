import type { IconName } from './Icon';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  /** Drawn by FilterChips only. */
  icon?: IconName;
}
