import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import { hasErrorCode, isTransientError } from '@/lib/api/api-error';
import { listAlerts, registerDevice, type Alert } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import type { MutationQueue } from '@/lib/offline/mutation-queue';
import { isFollowAdded } from '@/lib/offline/mutations';
import { getMutations } from '@/lib/offline/queue-store';
import { createSerialTask } from '@/lib/offline/serial-task';
import type { SessionContext } from '@/lib/session/session-context';
import { selectCurrentUser, type UserStore } from '@/lib/session/user-store';

import { applyAlertHours, applyToAlerts, listCurrentAlerts } from './alert-overlay';
import { loadAlertStore, type AlertStore } from './alert-store';
import { createRegistration, getRegistrationSignature } from './device-registration';
import { createNotificationScheduler } from './notification-scheduler';
import { addQueuedAlerts } from './queued-alerts';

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
  const { client, mutationQueue, queryClient, services, userStore } = context;
  const { pushGateway } = services;
  const lifetime = new AbortController();
  const store = await loadAlertStore(context.storage);
  const scheduler = createNotificationScheduler(services, store, getCurrentAlerts, lifetime.signal);
  const request = { client, signal: lifetime.signal };
  let hasFetchedAlerts = false;
  let reportedSignature: string | undefined;

  function getCurrentAlerts(): Alert[] {
    const { alerts, answeredKeys } = store.getState();
    const queueState = mutationQueue.store.getState();
    const mutations = getMutations(queueState);
    const user = selectCurrentUser(userStore.getState());
    const isQueueWaiting = !onlineManager.isOnline() || queueState.retryError !== null;
    const knownAlerts = isQueueWaiting
      ? addQueuedAlerts(alerts, { queryClient, mutations, user }, services.clock.getNow())
      : alerts;
    return listCurrentAlerts(knownAlerts, {
      answeredKeys,
      mutations,
      alertKinds: user.alertKinds,
      timeZone: services.deviceLocale.getLocale().timeZone,
    });
  }

  function hasAlertSource(): boolean {
    const { followCount, isHouseholdMember } = userStore.getState().serverUser;
    const mutations = getMutations(mutationQueue.store.getState());
    return followCount > 0 || isHouseholdMember || mutations.some(isFollowAdded);
  }

  const updatePermission = createSerialTask(async () => {
    const isUndetermined = store.getState().permission === 'undetermined';
    if (isUndetermined && !(await pushGateway.hasPermission())) {
      if (!hasAlertSource() || AppState.currentState !== 'active') return;
      await pushGateway.requestPermission();
    }
    await store.setState({
      permission: (await pushGateway.hasPermission()) ? 'granted' : 'denied',
    });
  });

  const reportRegistration = createSerialTask(async () => {
    if (lifetime.signal.aborted || !onlineManager.isOnline()) return;
    const { permission, sentAlerts } = store.getState();
    const signature = getRegistrationSignature(permission === 'granted', sentAlerts);
    if (signature === reportedSignature) return;

    // After a lost response, the server may hold either registration.
    reportedSignature = undefined;
    const body = createRegistration(permission === 'granted', sentAlerts);
    const options = { ...request, path: { pushToken: await scheduler.getPushToken() }, body };
    try {
      await registerDevice(options);
    } catch (error) {
      if (!hasErrorCode(error, 'network_error') && !hasErrorCode(error, 'timeout')) throw error;
      // The server emails what is not reported, and the app may close before its next sync.
      await registerDevice(options);
    }
    reportedSignature = signature;
  });

  const exchangeWithServer = createSerialTask(async () => {
    if (lifetime.signal.aborted || !onlineManager.isOnline()) return;
    await store.setState({ alerts: (await listAlerts(request)).data.alerts });
    hasFetchedAlerts = true;
    await applyPendingHours();
    await scheduler.updateNotifications();
    await reportRegistration();
  });

  async function applyPendingHours(): Promise<void> {
    const userState = userStore.getState();
    if (!userState.pendingUpdate) return;
    const user = selectCurrentUser(userState);
    await store.setState(({ alerts }) => ({ alerts: applyAlertHours(alerts, user) }));
  }

  function reportFailure(error: unknown): void {
    if (!lifetime.signal.aborted && !isTransientError(error))
      services.errorReporter.reportError(error);
  }

  async function updateDevice(): Promise<void> {
    await applyPendingHours();
    await updatePermission();
    await scheduler.updateNotifications();
  }

  function synchronize(): Promise<void> {
    // Even an unchanged report tells the server that the device is still in use.
    reportedSignature = undefined;
    return updateDevice().then(exchangeWithServer).catch(reportFailure);
  }

  /** The first fetch reports the registration itself, so a change that precedes it does not. */
  function applyLocalChange(): Promise<void> {
    return updateDevice()
      .then(() => (hasFetchedAlerts ? reportRegistration() : undefined))
      .catch(reportFailure);
  }

  /** Lets a write name the alerts among its affected queries. The query itself holds no data. */
  function subscribeToInvalidation(): () => void {
    const observer = new QueryObserver(queryClient, {
      queryKey: QUERY_KEYS.alerts,
      queryFn: () =>
        exchangeWithServer()
          .catch(reportFailure)
          .then(() => null),
      initialData: null,
      staleTime: Infinity,
      refetchOnWindowFocus: false,
      networkMode: 'always',
      meta: { isPersisted: false },
    });
    return observer.subscribe(() => undefined);
  }

  function start(): () => void {
    const stopFunctions = [
      () => lifetime.abort(),
      focusManager.subscribe((isFocused) => isFocused && void synchronize()),
      onlineManager.subscribe(synchronize),
      subscribeToInvalidation(),
      userStore.subscribe(applyLocalChange),
      mutationQueue.store.subscribe((state, previousState) => {
        const hasStartedWaiting = state.retryError !== null && previousState.retryError === null;
        if (hasStartedWaiting || !shallow(getMutations(state), getMutations(previousState))) {
          void applyLocalChange();
        }
      }),
      // An acknowledged mutation leaves the queue, but must keep its effect if the next fetch fails.
      mutationQueue.subscribeToAcknowledgements((mutations) =>
        store.setState(({ alerts }) => ({ alerts: applyToAlerts(alerts, mutations) })),
      ),
    ];
    void synchronize();
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { store, updateNotifications: scheduler.updateNotifications, synchronize, start };
}
