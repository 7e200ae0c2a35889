import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';
import { SettingsRow, ToggleRow } from '@/components/ui/settings-row';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/queries/use-current-user';

export function FriendsSection(): ReactElement {
  const navigation = useNavigation();
  const { isFeedEnabled } = useCurrentUser();
  const updatePreferences = useUpdatePreferences();

  return (
    <>
      <SectionHeader title="Friends" />
      <RowGroup>
        <ToggleRow
          label="Feed"
          description="See what friends add, finish and love"
          isChecked={isFeedEnabled}
          onChange={(isEnabled) => updatePreferences({ isFeedEnabled: isEnabled })}
        />
        <SettingsRow label="Blocked people" onPress={() => navigation.navigate('BlockedUsers')} />
      </RowGroup>
    </>
  );
}
