import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { ToggleRow } from '@/components/ui/settings-row';
import { useFriendSettings } from '@/hooks/use-friends';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Friend } from '@/lib/api/generated';
import { formatTogetherConsent, formatTogetherStatus } from '@/lib/format/friends';

import { VisibilityFields } from './visibility-fields';

interface FriendSettingsFormProps {
  /** Must come from `useFriend`, which is where a saved change is written. */
  friend: Friend;
}

/** Saves each change as it is made. */
export function FriendSettingsForm({ friend }: FriendSettingsFormProps): ReactElement {
  const isOnline = useIsOnline();
  const { settings, updateSettings } = useFriendSettings(friend);
  const { displayName, incomingSettings } = friend;
  const togetherStatus = formatTogetherStatus(
    displayName,
    settings.isTogetherEnabled,
    incomingSettings.isTogetherEnabled,
  );

  return (
    <>
      {!isOnline && <Banner icon="offline" title="Offline" message="Reconnect to change this" />}
      <VisibilityFields value={settings} onChange={updateSettings}>
        <ToggleRow
          label="Watch Together"
          description={`${formatTogetherConsent(displayName)}\n${togetherStatus}.`}
          isChecked={settings.isTogetherEnabled}
          onChange={(isTogetherEnabled) => updateSettings({ isTogetherEnabled })}
        />
      </VisibilityFields>
    </>
  );
}
