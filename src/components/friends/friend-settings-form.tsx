import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useFriendSettings } from '@/hooks/queries/use-friends';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Friend } from '@/lib/api/generated';

import { VisibilityFields } from './visibility-fields';
import { WatchConsentRow } from './watch-consent-row';

interface FriendSettingsFormProps {
  /** Must come from `useFriend`, which is where a saved change is written. */
  friend: Friend;
}

/** Saves each change as it is made. */
export function FriendSettingsForm({ friend }: FriendSettingsFormProps): ReactElement {
  const isOnline = useIsOnline();
  const { settings, updateSettings } = useFriendSettings(friend);

  return (
    <>
      {!isOnline && <Banner icon="offline" title="Offline" message="Reconnect to change this" />}
      <VisibilityFields value={settings} onChange={updateSettings}>
        <WatchConsentRow
          friend={friend}
          isChecked={settings.isTogetherEnabled}
          onChange={(isTogetherEnabled) => updateSettings({ isTogetherEnabled })}
        />
      </VisibilityFields>
    </>
  );
}
