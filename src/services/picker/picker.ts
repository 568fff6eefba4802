import type { ComponentType } from 'react';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** "2027-01-07" or "08:30". */
  value: string;
  locale: string;
  uses24Hours: boolean;
  dark: boolean;
  onChange(value: string): void;
  onCancel(): void;
}

/** The system's date and time picker. */
export interface Picker {
  /** True when it draws in place. False when it opens a dialog, whose change is the final choice. */
  inline: boolean;
  View: ComponentType<PickerProps>;
}
