import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isTransientError } from '@/lib/api/api-error';
import { listAlerts, registerDevice, type Alert } from '@/lib/api/generated';
import type { MutationQueue } from '@/lib/offline/mutation-queue';
import { getMutations, type QueueState } from '@/lib/offline/queue-store';
import { createSerialTask } from '@/lib/offline/serial-task';
import type { SessionContext } from '@/lib/session/session-context';
import { selectCurrentUser, type UserStore } from '@/lib/session/user-store';

import { applyAlertHours, applyToAlerts, selectCurrentAlerts } from './alert-overlay';
import { loadAlertStore, type AlertStore } from './alert-store';
import { createNotificationScheduler } from './notification-scheduler';

const MAX_REPORTED_KEY_COUNT = 1000;

interface AlertSyncContext extends SessionContext {
  userStore: UserStore;
  mutationQueue: MutationQueue;
}

export interface AlertSync {
  store: AlertStore;
  /** Applies the device's own changes to its notifications, without a request. */
  updateNotifications: () => Promise<void>;
  /** Also fetches the alerts and reports the scheduled ones, if online. It never rejects. */
  synchronize: () => Promise<void>;
  /** Synchronizes now and whenever the alerts may have changed. Returns `stop`. */
  start: () => () => void;
}

export async function createAlertSync(context: AlertSyncContext): Promise<AlertSync> {
  const { client, mutationQueue, services, userStore } = context;
  const { pushGateway } = services;
  const lifetime = new AbortController();
  const store = await loadAlertStore(context.storage);
  const scheduler = createNotificationScheduler(services, store, getCurrentAlerts, lifetime.signal);

  function getCurrentAlerts(): Alert[] {
    const { alerts, answeredKeys } = store.getState();
    return selectCurrentAlerts(alerts, {
      answeredKeys,
      mutations: getMutations(mutationQueue.store.getState()),
      alertKinds: selectCurrentUser(userStore.getState()).alertKinds,
      timeZone: services.deviceLocale.getLocale().timeZone,
    });
  }

  function hasFollows(): boolean {
    const mutations = getMutations(mutationQueue.store.getState());
    return (
      userStore.getState().serverUser.followCount > 0 ||
      mutations.some((mutation) => mutation.kind === 'follow' && mutation.isFollowed)
    );
  }

  const updatePermission = createSerialTask(async () => {
    const isUndetermined = store.getState().permission === 'undetermined';
    if (isUndetermined && !(await pushGateway.hasPermission())) {
      if (!hasFollows() || AppState.currentState !== 'active') return;
      await pushGateway.requestPermission();
    }
    await store.setState({
      permission: (await pushGateway.hasPermission()) ? 'granted' : 'denied',
    });
  });

  const exchangeWithServer = createSerialTask(async () => {
    if (lifetime.signal.aborted || !onlineManager.isOnline()) return;
    const request = { client, signal: lifetime.signal, throwOnError: true } as const;
    await store.setState({ alerts: (await listAlerts(request)).data.alerts });
    await applyPendingHours();
    await scheduler.updateNotifications();

    const { permission, sentAlerts } = store.getState();
    await registerDevice({
      ...request,
      path: { pushToken: await scheduler.getPushToken() },
      body: {
        hasNotificationPermission: permission === 'granted',
        scheduledAlertKeys: sentAlerts
          .slice(-MAX_REPORTED_KEY_COUNT)
          .map((alert) => alert.dedupeKey),
      },
    });
  });

  async function applyPendingHours(): Promise<void> {
    const userState = userStore.getState();
    if (!userState.pendingUpdate) return;
    const user = selectCurrentUser(userState);
    await store.setState(({ alerts }) => ({ alerts: applyAlertHours(alerts, user) }));
  }

  async function synchronize(): Promise<void> {
    try {
      await applyPendingHours();
      await updatePermission();
      await scheduler.updateNotifications();
      await exchangeWithServer();
    } catch (error) {
      if (!lifetime.signal.aborted && !isTransientError(error))
        services.errorReporter.reportError(error);
    }
  }

  function handleQueueChange({ entries }: QueueState, previousState: QueueState): void {
    if (entries.length > previousState.entries.length) {
      updatePermission()
        .then(scheduler.updateNotifications)
        .catch(services.errorReporter.reportError);
    } else if (entries.length < previousState.entries.length) {
      // An acknowledged mutation leaves the queue, but must keep its effect if the next fetch fails.
      const acknowledged = previousState.entries.filter(({ status }) => status === 'acknowledged');
      const mutations = getMutations({ entries: acknowledged });
      store.setState(({ alerts }) => ({ alerts: applyToAlerts(alerts, mutations) }));
      void synchronize();
    }
  }

  function start(): () => void {
    const stopFunctions = [
      () => lifetime.abort(),
      focusManager.subscribe((isFocused) => isFocused && void synchronize()),
      onlineManager.subscribe(synchronize),
      userStore.subscribe(synchronize),
      mutationQueue.store.subscribe(handleQueueChange),
    ];
    void synchronize();
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { store, updateNotifications: scheduler.updateNotifications, synchronize, start };
}
