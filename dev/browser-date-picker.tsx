import type { ReactElement } from 'react';

import { useColors } from '@/hooks/use-colors';
import { FONT_FAMILIES } from '@/lib/theme/fonts';
import { RADIUS, SIZE, SPACE } from '@/lib/theme/metrics';
import type { DateInputProps, DatePicker } from '@/services/date-picker';

function DateInput({ value, minDate, maxDate, onChange, themeName }: DateInputProps): ReactElement {
  const colors = useColors();
  return (
    <input
      type="date"
      required
      aria-label="Date"
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        height: SIZE.lg,
        paddingInline: SPACE.md,
        border: 0,
        borderRadius: RADIUS.lg,
        background: colors.surfaceRaised,
        color: colors.text,
        colorScheme: themeName,
        fontFamily: FONT_FAMILIES.regular,
        fontSize: 16,
      }}
    />
  );
}

export const browserDatePicker: DatePicker = { DateInput };
