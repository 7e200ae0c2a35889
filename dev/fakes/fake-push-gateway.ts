import { createStore } from 'zustand';

import { isDue } from '@/lib/alerts/alert-time';
import type { Alert } from '@/lib/api/generated';
import type { Clock } from '@/services/clock';
import { getInstallationToken } from '@/services/installation-token';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type {
  PushAction,
  PushActionId,
  PushActionListener,
  PushGateway,
} from '@/services/push-gateway';

const PERMISSION_STORAGE_KEY = 'fake-notification-permission-requested';

export interface RecordedPush {
  token: string;
  payload: Alert;
  actions: PushAction[];
}

interface FakePushState {
  pendingPushes: RecordedPush[];
  /** Every push that has come due, oldest first, including dismissed ones. */
  deliveredPushes: RecordedPush[];
  /** The simulated user's answer to the permission prompt, or their later system setting. */
  isPermissionDenied: boolean;
}

/** Records sends in memory and delivers each one when `clock` reaches its `sendAt`. */
export class FakePushGateway implements PushGateway {
  readonly store = createStore<FakePushState>(() => ({
    pendingPushes: [],
    deliveredPushes: [],
    isPermissionDenied: false,
  }));
  private listener: PushActionListener | null = null;
  private readonly storedActions: Parameters<PushActionListener>[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly storage: KeyValueStorage,
  ) {
    clock.subscribe(() => this.deliverDuePushes());
  }

  register(): Promise<string> {
    return getInstallationToken(this.storage);
  }

  async send(token: string, payload: Alert, actions: PushAction[]): Promise<void> {
    await this.cancel(payload.dedupeKey);
    this.store.setState(({ pendingPushes }) => ({
      pendingPushes: [...pendingPushes, { token, payload, actions }],
    }));
    this.deliverDuePushes();
  }

  onAction(listener: PushActionListener): () => void {
    this.listener = listener;
    for (const action of this.storedActions.splice(0)) void listener(...action);
    return () => {
      this.listener = null;
    };
  }

  async listPendingKeys(): Promise<string[]> {
    return this.store.getState().pendingPushes.map((push) => push.payload.dedupeKey);
  }

  async cancel(dedupeKey: string): Promise<void> {
    this.store.setState(({ pendingPushes }) => ({
      pendingPushes: pendingPushes.filter((push) => push.payload.dedupeKey !== dedupeKey),
    }));
  }

  async cancelAll(): Promise<void> {
    this.store.setState({ pendingPushes: [], deliveredPushes: [] });
  }

  async hasPermission(): Promise<boolean> {
    const hasRequested = (await this.storage.getItem(PERMISSION_STORAGE_KEY)) !== null;
    return hasRequested && !this.store.getState().isPermissionDenied;
  }

  requestPermission(): Promise<void> {
    return this.storage.setItem(PERMISSION_STORAGE_KEY, 'true');
  }

  async openSystemSettings(): Promise<void> {
    this.setPermissionDenied(false);
  }

  setPermissionDenied(isPermissionDenied: boolean): void {
    this.store.setState({ isPermissionDenied });
  }

  deliverDuePushes(): void {
    const now = this.clock.getNow();
    this.store.setState(({ pendingPushes, deliveredPushes }) => ({
      pendingPushes: pendingPushes.filter((push) => !isDue(push.payload, now)),
      deliveredPushes: [
        ...deliveredPushes,
        ...pendingPushes.filter((push) => isDue(push.payload, now)),
      ],
    }));
  }

  /** Taps a notification or one of its buttons. While the app is not running, the action waits. */
  async fireAction(id: PushActionId, payload: Alert): Promise<void> {
    if (this.listener) await this.listener(id, payload, this.clock.getNow());
    else this.storedActions.push([id, payload, this.clock.getNow()]);
  }
}
