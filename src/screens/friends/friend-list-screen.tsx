import type { ReactElement } from 'react';

import { FriendList } from '@/components/friends/friend-list';
import { FriendSettingsButton } from '@/components/friends/friend-settings-button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useFriend } from '@/hooks/queries/use-friends';
import type { RootScreenProps } from '@/navigation/types';

export function FriendListScreen({
  navigation,
  route,
}: RootScreenProps<'FriendList'>): ReactElement {
  const { friendId } = route.params;
  const { friend, isFriendshipEnded, refetch } = useFriend(friendId);

  if (isFriendshipEnded) {
    return (
      <Screen header={<ScreenHeader title="Friend" />}>
        <EmptyState
          icon="userMinus"
          title="This list isn’t available"
          message="You are no longer friends on Morrow."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      width="wide"
      header={
        <ScreenHeader title={friend?.displayName ?? 'Friend'}>
          {friend && <FriendSettingsButton friend={friend} />}
        </ScreenHeader>
      }
    >
      <FriendList friendId={friendId} onRefresh={refetch} />
    </Screen>
  );
}
