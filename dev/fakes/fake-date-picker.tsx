import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateInputProps, DatePicker } from '@/services/date-picker';

function DateInput({ label, value, onChange }: DateInputProps): ReactElement {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Takes the date as `YYYY-MM-DD` text. */
export const fakeDatePicker: DatePicker = { DateInput };
