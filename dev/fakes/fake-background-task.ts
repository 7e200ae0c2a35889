import type { BackgroundTask } from '@/services/background-task';

export class FakeBackgroundTask implements BackgroundTask {
  private listener: (() => Promise<void>) | null = null;

  subscribe(listener: () => Promise<void>): () => void {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  async runTask(): Promise<void> {
    await this.listener?.();
  }
}
