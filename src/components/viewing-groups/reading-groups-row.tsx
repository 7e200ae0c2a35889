import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { SettingsRow } from '@/components/ui/settings-row';
import { useReadingOverview } from '@/hooks/use-viewing-groups';
import { formatCount } from '@/lib/format/text';

/** The Account screen's link to Read Together, with the number of pending invitations. */
export function ReadingGroupsRow(): ReactElement {
  const navigation = useNavigation();
  const invitationCount = useReadingOverview().data?.invitations.length ?? 0;

  return (
    <SettingsRow
      icon="book"
      label="Read Together"
      trailing={
        invitationCount > 0 ? (
          <Chip tone="accent" label={formatCount(invitationCount, 'invitation')} />
        ) : undefined
      }
      onPress={() => navigation.navigate('ReadingGroups')}
    />
  );
}
