import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';

interface FollowButtonProps {
  /** The item's title or the creator's name, for the accessibility label. */
  name: string;
  isFollowed: boolean;
  onPress: () => void;
}

export function FollowButton({ name, isFollowed, onPress }: FollowButtonProps): ReactElement {
  return (
    <IconButton
      icon={isFollowed ? 'check' : 'plus'}
      variant={isFollowed ? 'secondary' : 'primary'}
      accessibilityLabel={`${isFollowed ? 'Unfollow' : 'Follow'} ${name}`}
      onPress={onPress}
    />
  );
}
