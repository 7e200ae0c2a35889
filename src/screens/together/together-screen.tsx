import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';

import { TogetherHeader } from '@/components/together/together-header';
import { Screen } from '@/components/ui/screen';
import type { TabParamList, TogetherSection } from '@/navigation/types';
import { FeedScreen } from '@/screens/feed/feed-screen';
import { FriendsScreen } from '@/screens/friends/friends-screen';
import { HouseholdScreen } from '@/screens/household/household-screen';
import { ReadingGroupsScreen } from '@/screens/reading-groups/reading-groups-screen';

const SECTION_SCREENS: Record<TogetherSection, ComponentType> = {
  household: HouseholdScreen,
  friends: FriendsScreen,
  feed: FeedScreen,
  reading: ReadingGroupsScreen,
};

export function TogetherScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Together'>): ReactElement | null {
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  // Other people change this data, so each visit mounts the section again, which refetches it.
  if (!isSelectedTab) return null;

  const section = route.params?.section ?? 'household';
  const SectionScreen = SECTION_SCREENS[section];
  const header = (
    <TogetherHeader
      section={section}
      onChange={(value) => navigation.setParams({ section: value })}
    />
  );
  return (
    <Screen width="wide" header={header}>
      <SectionScreen />
    </Screen>
  );
}
