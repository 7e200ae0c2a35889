import { createWidget } from 'expo-widgets';

import { HomeScreenWidget } from '@/widgets/ios/home-screen-widget';
import { LockScreenWidget } from '@/widgets/ios/lock-screen-widget';
import { STYLE_PROPS } from '@/widgets/ios/props';

import type { KeyValueStorage } from '../../key-value-storage';
import type { Widgets } from '../../widgets';
import { createActivityUpdater } from './live-activity';

/** The iOS widgets; Android resolves the `.android` file. Each `coverUrl` must be a local file. */
export function createPlatformWidgets(storage: KeyValueStorage): Widgets {
  // The names are those in app.json.
  const widgets = [
    createWidget('CountdownWidget', HomeScreenWidget),
    createWidget('UpcomingWidget', HomeScreenWidget),
    createWidget('LockScreenWidget', LockScreenWidget),
  ];
  const updateActivity = createActivityUpdater(storage);

  return {
    async setTimeline(entries) {
      const timeline = entries.map(({ startsAt, content }) => ({
        date: new Date(startsAt),
        props: { ...content, ...STYLE_PROPS },
      }));
      for (const widget of widgets) widget.updateTimeline(timeline);
      await updateActivity(entries[0]?.content.countdown);
    },
  };
}
