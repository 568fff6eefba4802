import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Picker, PickerProps } from './picker';

const inline = Platform.OS === 'ios';

// The picker is held in UTC, so a wall-clock value passes through it unshifted.
function View({ mode, label, value, locale, uses24Hours, dark, onChange, onCancel }: PickerProps): ReactNode {
  const isDate = mode === 'date';
  return (
    <DateTimePicker
      mode={mode}
      accessibilityLabel={label}
      display={inline ? 'spinner' : 'default'}
      timeZoneName="UTC"
      locale={locale}
      is24Hour={uses24Hours}
      themeVariant={dark ? 'dark' : 'light'}
      value={new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`)}
      onValueChange={(_event, date) =>
        onChange(isDate ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16))
      }
      onDismiss={onCancel}
    />
  );
}

export const phonePicker: Picker = { inline, View };
