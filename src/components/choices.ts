import type {ReactNode} from 'react';
import type {IconName} from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Further words that a search matches. */
  keywords?: string;
  icon?: IconName;
  /** Shown in place of `icon` in a `ChoiceSheet`. */
  picture?: ReactNode;
}

/** The props shared by every single-choice control. */
export interface ChoiceProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function listChoices<Value extends string>(
  labels: Record<Value, string>,
): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));
}
