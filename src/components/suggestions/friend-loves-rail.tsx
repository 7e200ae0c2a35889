import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PosterRail } from '@/components/items/poster-rail';
import { PosterTile } from '@/components/items/poster-tile';
import { MetaLine } from '@/components/ui/meta-line';
import type { FriendLoveSuggestion } from '@/lib/api/generated';

interface FriendLovesRailProps {
  suggestions: FriendLoveSuggestion[];
}

export function FriendLovesRail({ suggestions }: FriendLovesRailProps): ReactElement {
  const navigation = useNavigation();

  return (
    <PosterRail
      items={suggestions}
      getKey={({ item }) => item.id}
      renderItem={({ item, lovedBy }) => (
        <PosterTile item={item} onPress={() => navigation.navigate('Item', { itemId: item.id })}>
          <MetaLine icon="heart" text={lovedBy.map((friend) => friend.displayName).join(', ')} />
        </PosterTile>
      )}
    />
  );
}
