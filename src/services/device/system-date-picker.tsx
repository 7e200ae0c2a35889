import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { getDeviceDateTime, getMidnight } from '@/lib/time-zone';

import type { DateInputProps, DatePicker } from '../date-picker';

/** The picker keeps the time of day, and noon stays on its date across a clock change. */
function getNoon(date: string): Date {
  return new Date(getMidnight(date) + 12 * millisecondsInHour);
}

function DateInput({
  value,
  minDate,
  maxDate,
  onChange,
  accentColor,
  themeName,
}: DateInputProps): ReactElement {
  const reportDate = (selection: Date): void => {
    const { date } = getDeviceDateTime(selection.getTime());
    // Android also reports `value` when the picker mounts, which is not a choice of the user.
    if (date !== value) onChange(date);
  };

  return (
    <DateTimePicker
      display="inline"
      presentation="inline"
      value={getNoon(value)}
      minimumDate={minDate ? getNoon(minDate) : undefined}
      maximumDate={maxDate ? getNoon(maxDate) : undefined}
      accentColor={accentColor}
      themeVariant={themeName}
      onValueChange={(_event, selection) => reportDate(selection)}
    />
  );
}

export const systemDatePicker: DatePicker = { DateInput };
