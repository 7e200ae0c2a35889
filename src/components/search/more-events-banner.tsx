import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';

interface MoreEventsBannerProps {
  /** Absent while the results are already limited to events. */
  onShowEvents?: () => void;
}

export function MoreEventsBanner({ onShowEvents }: MoreEventsBannerProps): ReactElement {
  return (
    <View paddingBottom="sm">
      <Banner
        icon="event"
        title="There are more live dates"
        message={onShowEvents ? undefined : 'The artist’s page has the whole tour.'}
        action={onShowEvents && { label: 'Show', onPress: onShowEvents }}
      />
    </View>
  );
}
