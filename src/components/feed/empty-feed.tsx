import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { useFriends } from '@/hooks/queries/use-friends';

interface EmptyFeedProps {
  onOpenFriends: () => void;
}

export function EmptyFeed({ onOpenFriends }: EmptyFeedProps): ReactElement {
  const friendCount = useFriends().data?.length;

  return (
    <EmptyState
      icon="feed"
      title="Nothing here yet"
      message="What your friends add, finish, love and recommend will show here."
      action={{
        label: friendCount === 0 ? 'Invite a friend' : 'Go to Friends',
        onPress: onOpenFriends,
      }}
    />
  );
}
