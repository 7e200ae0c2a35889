import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { SettingsRow } from '@/components/ui/settings-row';
import { useHasLargeText } from '@/hooks/use-layout';
import { useReadingOverview } from '@/hooks/queries/use-viewing-groups';
import { formatCount } from '@/lib/format/text';

/** The Account screen's link to Read Together, with the number of pending invitations. */
export function ReadingGroupsRow(): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const invitationCount = useReadingOverview().data?.invitations.length ?? 0;
  const countLabel = invitationCount > 0 ? formatCount(invitationCount, 'invitation') : undefined;

  return (
    <SettingsRow
      icon="book"
      label="Read Together"
      value={hasLargeText ? countLabel : undefined}
      trailing={countLabel && !hasLargeText ? <Chip tone="accent" label={countLabel} /> : undefined}
      onPress={() => navigation.navigate('ReadingGroups')}
    />
  );
}
