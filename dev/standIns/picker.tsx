import type { ReactNode } from 'react';
import { SUPPORTED_DATES } from '../../src/core/time';
import type { Picker, PickerProps } from '../../src/services/picker/picker';

function View({ mode, label, value, dark, onChange }: PickerProps): ReactNode {
  return (
    <input
      className="dev-picker"
      style={{ colorScheme: dark ? 'dark' : 'light' }}
      type={mode}
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
      min={mode === 'date' ? SUPPORTED_DATES.from : undefined}
      max={mode === 'date' ? SUPPORTED_DATES.to : undefined}
    />
  );
}

export const browserPicker: Picker = { inline: true, View };
