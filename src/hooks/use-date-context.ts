import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

import { useToday } from '@/hooks/use-clock';
import { createDateContext, type DateContext } from '@/lib/format/dates';

/** Returns the last argument of the `lib/format` functions: today and the device's formats. */
export function useDateContext(): DateContext {
  const today = useToday();
  const [{ regionCode }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();

  return useMemo(
    () => createDateContext(today, regionCode, uses24hourClock),
    [today, regionCode, uses24hourClock],
  );
}
