import type { ComponentType } from 'react';

/** Dates are `YYYY-MM-DD`. */
export interface DateInputProps {
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
  accentColor: string;
  themeName: 'dark' | 'light';
}

export interface DatePicker {
  /** An inline calendar as wide as its parent. */
  DateInput: ComponentType<DateInputProps>;
}
