import type { ReactElement } from 'react';

import { useActiveThemeName, useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-runtime';
import type { DateInputProps } from '@/services/date-picker';

/** The platform's calendar in the app's colors. */
export function DateField(props: Omit<DateInputProps, 'accentColor' | 'themeName'>): ReactElement {
  const { DateInput } = useServices().datePicker;
  const colors = useColors();
  const themeName = useActiveThemeName();
  return <DateInput {...props} accentColor={colors.accent} themeName={themeName} />;
}
