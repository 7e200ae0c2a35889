import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, hasErrorCode } from '@/lib/api/api-error';
import { listCalendarEvents } from '@/lib/api/generated';
import { createSerialTask } from '@/lib/offline/serial-task';
import type { SessionContext } from '@/lib/session/session-context';
import type { UserStore } from '@/lib/session/user-store';

import { findOrCreateCalendar, reconcileEvents, removeCalendar } from './reconcile';

export interface CalendarState {
  /** The user's choice on this device. It has no effect on the free plan. */
  isEnabled: boolean;
  status: 'pending' | 'synced' | 'denied' | 'failed';
  calendarId: string | null;
  eventCount: number;
}

export interface CalendarSync {
  store: StoreApi<CalendarState>;
  /** Updates the device's calendar, or removes it if sync is off. A failure sets `status`. */
  synchronize(): Promise<void>;
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Removes the calendar of a session that has ended. `isEnabled` is kept for the next session. */
  stopAndClear(): Promise<void>;
}

export async function createCalendarSync(
  { client, services, storage }: SessionContext,
  userStore: UserStore,
): Promise<CalendarSync> {
  const { deviceCalendar, errorReporter } = services;
  const store = createStore(
    persist(
      (): CalendarState => ({
        isEnabled: false,
        status: 'pending',
        calendarId: null,
        eventCount: 0,
      }),
      { name: 'calendar', storage: createJSONStorage(() => storage), skipHydration: true },
    ),
  );
  await store.persist.rehydrate();
  let isStopped = false;

  async function clearCalendar(): Promise<void> {
    const { calendarId } = store.getState();
    if (calendarId === null || !(await deviceCalendar.hasPermission())) return;
    await removeCalendar(deviceCalendar, calendarId);
    store.setState({ calendarId: null, status: 'pending' });
  }

  async function updateCalendar(): Promise<void> {
    if (!(await deviceCalendar.hasPermission())) {
      store.setState({ status: 'denied' });
      return;
    }
    const { events } = (await listCalendarEvents({ client })).data;
    const calendarId = await findOrCreateCalendar(deviceCalendar, store.getState().calendarId);
    store.setState({ calendarId });
    await reconcileEvents(deviceCalendar, calendarId, events);
    store.setState({ status: 'synced', eventCount: events.length });
  }

  function recordFailure(error: unknown): void {
    store.setState({ status: 'failed' });
    if (!(error instanceof ApiError)) errorReporter.reportError(error);
  }

  const synchronize = createSerialTask(async () => {
    const isActive =
      !isStopped && store.getState().isEnabled && userStore.getState().serverUser.plan === 'paid';
    try {
      await (isActive ? updateCalendar() : clearCalendar());
    } catch (error) {
      if (hasErrorCode(error, 'paid_plan_required')) await clearCalendar().catch(recordFailure);
      else recordFailure(error);
    }
  });

  async function setEnabled(isEnabled: boolean): Promise<void> {
    store.setState({ isEnabled, status: 'pending' });
    if (isEnabled) await deviceCalendar.requestPermission().catch(recordFailure);
    await synchronize();
  }

  function stopAndClear(): Promise<void> {
    isStopped = true;
    return synchronize();
  }

  return { store, synchronize, setEnabled, stopAndClear };
}
