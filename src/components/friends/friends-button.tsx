import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatBadgeLabel, UnseenBadge } from '@/components/feed/unseen-badge';
import { IconButton } from '@/components/ui/icon-button';
import { useFeedUnseenCount } from '@/hooks/queries/use-feed';

export function FriendsButton(): ReactElement {
  const navigation = useNavigation();
  const unseenCount = useFeedUnseenCount();

  return (
    <UnseenBadge count={unseenCount}>
      <IconButton
        icon="users"
        accessibilityLabel={formatBadgeLabel('Friends', unseenCount)}
        onPress={() => navigation.navigate('Friends')}
      />
    </UnseenBadge>
  );
}
