import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/icons/icon';
import { PersonAvatar } from '@/components/people/person-avatar';
import { Cover } from '@/components/ui/cover';
import { MetaLine } from '@/components/ui/meta-line';
import { RowCard } from '@/components/ui/row-card';
import { useHasLargeText } from '@/hooks/use-layout';
import type { Friend } from '@/lib/api/generated';
import { formatSharedCategories } from '@/lib/format/friends';

const AVATAR_SIZE = 45;
const PREVIEW_COVER_WIDTH = 30;
// In a narrower window, three covers would leave the name too little room.
const THREE_COVER_MIN_WIDTH = 360;

interface FriendRowProps {
  friend: Friend;
}

export const FriendRow = memo(function FriendRow({ friend }: FriendRowProps): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const coverCount = useWindowDimensions().width >= THREE_COVER_MIN_WIDTH ? 3 : 2;

  return (
    <RowCard
      title={friend.displayName}
      leading={<PersonAvatar person={friend} size={AVATAR_SIZE} />}
      accessory={
        <XStack alignItems="center" gap={10}>
          <XStack alignItems="center" gap="xs">
            {friend.previewItems.slice(0, coverCount).map(({ id, coverUrl, category }) => (
              <Cover key={id} url={coverUrl} category={category} width={PREVIEW_COVER_WIDTH} />
            ))}
          </XStack>
          {!hasLargeText && <Icon name="chevronRight" size={14} color="textMuted" />}
        </XStack>
      }
      onPress={() => navigation.navigate('FriendList', { friendId: friend.id })}
    >
      <MetaLine text={`Shares ${formatSharedCategories(friend.incomingSettings.categories)}`} />
    </RowCard>
  );
});
