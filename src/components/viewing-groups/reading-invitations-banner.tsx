import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useOpenTogether } from '@/hooks/use-open-together';
import type { Person } from '@/lib/api/generated';
import { formatList } from '@/lib/format/text';

interface ReadingInvitationsBannerProps {
  inviters: Person[];
}

export function ReadingInvitationsBanner({
  inviters,
}: ReadingInvitationsBannerProps): ReactElement | null {
  const openTogether = useOpenTogether();
  if (inviters.length === 0) return null;

  const inviterNames = new Set(inviters.map(({ displayName }) => displayName));
  return (
    <View marginTop="md">
      <Banner
        icon="book"
        title={`${formatList([...inviterNames], 2)} invited you to read together`}
        action={{ label: 'View', onPress: () => openTogether('reading') }}
      />
    </View>
  );
}
