import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { TabHeader } from '@/components/navigation/tab-header';
import { IconButton } from '@/components/ui/icon-button';
import { PillTabs, type PillOption } from '@/components/ui/pill-tabs';
import { useFeedUnseenCount } from '@/hooks/queries/use-feed';
import { useHousehold } from '@/hooks/queries/use-household';
import { useReadingOverview } from '@/hooks/queries/use-viewing-groups';
import { formatBadgeCount, formatBadgeLabel } from '@/lib/format/badges';
import type { TogetherSection } from '@/navigation/types';

function createOption(
  value: TogetherSection,
  name: string,
  newCount = 0,
): PillOption<TogetherSection> {
  return {
    value,
    label: newCount > 0 ? `${name} ${formatBadgeCount(newCount)}` : name,
    accessibilityLabel: formatBadgeLabel(name, newCount),
  };
}

interface TogetherHeaderProps {
  section: TogetherSection;
  onChange: (section: TogetherSection) => void;
}

export function TogetherHeader({ section, onChange }: TogetherHeaderProps): ReactElement {
  const navigation = useNavigation();
  const household = useHousehold().data;
  const unseenCount = useFeedUnseenCount();
  const invitationCount = useReadingOverview().data?.invitations.length;
  const options = [
    createOption('household', household?.name ?? 'Household'),
    createOption('friends', 'Friends'),
    createOption('feed', 'Feed', unseenCount),
    createOption('reading', 'Reading', invitationCount),
  ];

  return (
    <>
      <TabHeader title="Together">
        {section === 'household' && household && (
          <IconButton
            icon="settings"
            accessibilityLabel="Manage household"
            onPress={() => navigation.navigate('HouseholdSettings')}
          />
        )}
        {section === 'reading' && (
          <IconButton
            icon="plus"
            accessibilityLabel="Start a reading group"
            onPress={() => navigation.navigate('BookPicker')}
          />
        )}
      </TabHeader>
      <View marginTop={-4} paddingHorizontal="lg" paddingBottom="sm">
        <PillTabs
          accessibilityLabel="Sections"
          options={options}
          value={section}
          onChange={onChange}
        />
      </View>
    </>
  );
}
