import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useFeedUnseenCount } from '@/hooks/queries/use-feed';

import { formatBadgeLabel, UnseenBadge } from './unseen-badge';

export function FeedButton(): ReactElement {
  const navigation = useNavigation();
  const unseenCount = useFeedUnseenCount();

  return (
    <UnseenBadge count={unseenCount}>
      <Button
        label="Feed"
        variant="secondary"
        size="small"
        accessibilityLabel={formatBadgeLabel('Feed', unseenCount)}
        onPress={() => navigation.navigate('Feed')}
      />
    </UnseenBadge>
  );
}
