import type { Day } from 'date-fns';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { createDateContext, type DateContext } from '@/lib/format/dates';
import { getDeviceDateTime, getNextMidnight } from '@/lib/time-zone';
import type { Clock } from '@/services/clock';

import { useCalendars, useLocales } from 'expo-localization';

import { useServices } from './use-runtime';

const MINUTE_MS = 60_000;
const MONDAY = 1;

/** Calls `listener` at each instant that `getNextTick` returns and whenever `clock` jumps. */
function subscribeToTicks(
  clock: Clock,
  getNextTick: (now: number) => number,
  listener: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const now = clock.getNow();
    timer = setTimeout(handleTick, getNextTick(now) - now);
  }

  function handleTick(): void {
    clearTimeout(timer);
    scheduleTick();
    listener();
  }

  scheduleTick();
  const unsubscribe = clock.subscribe(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Returns the device's calendar date as `YYYY-MM-DD`. It advances at midnight and on foreground. */
export function useToday(): string {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToTicks(clock, getNextMidnight, listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => getDeviceDateTime(clock.getNow()).date);
}

/** Returns epoch milliseconds, refreshed every `intervalMs` and on foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const getNextTick = (instant: number): number => instant - (instant % intervalMs) + intervalMs;
    return subscribeToTicks(clock, getNextTick, () => setNow(clock.getNow()));
  }, [clock, intervalMs]);
  return now;
}

/** Returns the device's first day of the week as date-fns numbers it, from 0 for Sunday. */
export function useWeekStart(): Day {
  const [{ firstWeekday }] = useCalendars();
  return firstWeekday ? ((firstWeekday - 1) as Day) : MONDAY;
}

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
