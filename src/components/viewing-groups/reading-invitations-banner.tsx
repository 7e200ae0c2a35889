import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Banner } from '@/components/ui/banner';
import { useReadingOverview } from '@/hooks/queries/use-viewing-groups';
import { useOpenTogether } from '@/hooks/use-open-together';
import { formatList } from '@/lib/format/text';

export function ReadingInvitationsBanner(): ReactElement | null {
  const openTogether = useOpenTogether();
  const invitations = useReadingOverview().data?.invitations ?? [];
  if (invitations.length === 0) return null;

  const inviterNames = new Set(invitations.map(({ inviter }) => inviter.displayName));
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
