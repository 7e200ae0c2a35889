import type { Alert } from '@/lib/api/generated';

/** `open` is a tap on the notification itself. */
export type PushActionId = 'open' | 'yes' | 'not_yet';

/** A button on a notification. Pressing it does not open the app. */
export interface PushAction {
  id: Exclude<PushActionId, 'open'>;
  label: string;
}

/** Can be called more than once for one action. `actedAt` is in epoch milliseconds. */
export type PushActionListener = (
  id: PushActionId,
  payload: Alert,
  actedAt: number,
) => Promise<void>;

export interface PushGateway {
  /** Returns the token that identifies this installation to the server. */
  register(): Promise<string>;
  /** Shows `payload` at its `sendAt`, or now if that has passed. It replaces one with the same key. */
  send(token: string, payload: Alert, actions: PushAction[]): Promise<void>;
  /** Also delivers the actions taken while the app was not running. Call it at start-up. */
  onAction(listener: PushActionListener): () => void;
  /** Returns the `dedupeKey` of each notification that is scheduled and not yet shown. */
  listPendingKeys(): Promise<string[]>;
  /** Removes a notification, whether pending or shown. */
  cancel(dedupeKey: string): Promise<void>;
  cancelAll(): Promise<void>;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
}
