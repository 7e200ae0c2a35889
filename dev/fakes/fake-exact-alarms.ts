import type { ExactAlarms } from '@/services/exact-alarms';

export class FakeExactAlarms implements ExactAlarms {
  isGranted = true;

  hasPermission(): boolean {
    return this.isGranted;
  }

  /** Acts as a user who grants the permission. */
  async openSystemSettings(): Promise<void> {
    this.isGranted = true;
  }
}
