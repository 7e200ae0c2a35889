import { createStore } from 'zustand';

import type { WidgetEntry, Widgets } from '@/services/widgets';

/** Keeps the last timeline, for the dev menu and the tests. */
export class FakeWidgets implements Widgets {
  readonly store = createStore<{ entries: WidgetEntry[] }>(() => ({ entries: [] }));

  async setTimeline(entries: WidgetEntry[]): Promise<void> {
    this.store.setState({ entries });
  }
}
