import type { ReactNode } from 'react';

/** One value of a choice. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** A swatch or drawing before the label. */
  leading?: ReactNode;
}

/** Turns a table of labels into options, in the table's order. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
