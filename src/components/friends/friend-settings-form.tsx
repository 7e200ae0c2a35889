import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Friend } from '@/lib/api/generated';
import { formatShortName } from '@/lib/format/friends';

import { useFriendSettings } from './use-friend-settings';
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
      {friend.isHouseholdMember && (
        <Banner
          icon="house"
          title={`${formatShortName(friend)} is in your household`}
          message="They also see your shows and movies there, except those you keep private."
        />
      )}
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
