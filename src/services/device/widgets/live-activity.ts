import { createLiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';

import { CountdownActivity, type CountdownActivityProps } from '@/widgets/ios/countdown-activity';
import { STYLE_PROPS } from '@/widgets/ios/props';

import type { KeyValueStorage } from '../../key-value-storage';
import type { WidgetRelease } from '../../widgets';

/** Holds the link of the last activity started, so that one the user dismissed is not restarted. */
const STORAGE_KEY = 'live-activity-url';

/** expo-widgets has no getter for the Live Activities switch in the system's settings. */
function isDisabledError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED'
  );
}

/** Returns the function that runs one Live Activity while `release` has a timer, and none otherwise. */
export function createActivityUpdater(
  storage: KeyValueStorage,
): (release: WidgetRelease | undefined) => Promise<void> {
  const factory = createLiveActivity('CountdownActivity', CountdownActivity);

  async function endActivities(): Promise<void> {
    await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
    await storage.removeItem(STORAGE_KEY);
  }

  async function startActivity(props: CountdownActivityProps, staleDate: Date): Promise<void> {
    // iOS refuses to start an activity from the background.
    if (AppState.currentState !== 'active') return;
    try {
      factory.start(props, props.url, staleDate);
    } catch (error) {
      if (isDisabledError(error)) return;
      throw error;
    }
    await storage.setItem(STORAGE_KEY, props.url);
  }

  return async (release) => {
    if (!release?.timer) return endActivities();

    const props = { ...release, timer: release.timer, ...STYLE_PROPS };
    const staleDate = new Date(release.timer.endsAt);
    if ((await storage.getItem(STORAGE_KEY)) === release.url) {
      await Promise.all(
        factory.getInstances().map((activity) => activity.update(props, staleDate)),
      );
    } else {
      await endActivities();
      await startActivity(props, staleDate);
    }
  };
}
