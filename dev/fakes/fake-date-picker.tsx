import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateInputProps, DatePicker } from '@/services/date-picker';

function DateInput({ value, onChange }: DateInputProps): ReactElement {
  return <TextInput aria-label="Date" value={value} onChangeText={onChange} />;
}

/** Takes the date as `YYYY-MM-DD` text. */
export const fakeDatePicker: DatePicker = { DateInput };
