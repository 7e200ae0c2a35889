import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/panel';
import { SettingsRow } from '@/components/ui/settings-row';
import { ReadingGroupsRow } from '@/components/viewing-groups/reading-groups-row';

import { WeeklyBriefRow } from './weekly-brief-row';

export function AccountLinks(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <RowGroup>
      <WeeklyBriefRow />
      <SettingsRow icon="users" label="Friends" onPress={() => navigate('Friends')} />
      <SettingsRow icon="feed" label="Feed" onPress={() => navigate('Feed')} />
      <SettingsRow icon="house" label="Household" onPress={() => navigate('Household')} />
      <ReadingGroupsRow />
      <SettingsRow icon="share" label="Share My List" onPress={() => navigate('ShareList')} />
      <SettingsRow icon="settings" label="Settings" onPress={() => navigate('Settings')} />
      <SettingsRow icon="info" label="About" onPress={() => navigate('About')} />
    </RowGroup>
  );
}
