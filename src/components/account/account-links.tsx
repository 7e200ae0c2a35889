import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/panel';
import { SettingsRow } from '@/components/ui/settings-row';

import { WeeklyBriefRow } from './weekly-brief-row';

export function AccountLinks(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <RowGroup>
      <SettingsRow icon="history" label="History" onPress={() => navigate('History')} />
      <SettingsRow icon="import" label="Import" onPress={() => navigate('Import')} />
      <SettingsRow icon="tv" label="My services" onPress={() => navigate('ReleasePreferences')} />
      <SettingsRow icon="share" label="Share My List" onPress={() => navigate('ShareList')} />
      <WeeklyBriefRow />
      <SettingsRow icon="settings" label="Settings" onPress={() => navigate('Settings')} />
      <SettingsRow icon="info" label="About" onPress={() => navigate('About')} />
    </RowGroup>
  );
}
