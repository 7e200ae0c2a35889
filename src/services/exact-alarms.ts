/** The permission without which Android can show a scheduled notification up to an hour late. */
export interface ExactAlarms {
  hasPermission(): boolean;
  /** Once the user grants the permission there, pending notifications are scheduled again. */
  openSystemSettings(): Promise<void>;
}
