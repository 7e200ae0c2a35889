import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { CreatorRow } from '@/components/items/creator-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { CreatorSummary } from '@/lib/api/generated';
import { CREATOR_KIND_LABELS } from '@/lib/format/categories';

interface CreatorsSectionProps {
  creators: CreatorSummary[];
}

export function CreatorsSection({ creators }: CreatorsSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const [firstCreator] = creators;
  if (!firstCreator) return null;

  const kindLabel = CREATOR_KIND_LABELS[firstCreator.kind];
  return (
    <>
      <SectionHeader title={creators.length > 1 ? `${kindLabel}s` : kindLabel} />
      <YStack gap="sm">
        {creators.map((creator) => (
          <CreatorRow
            key={creator.id}
            creator={creator}
            hasBadge={false}
            hasChevron
            onPress={() => navigation.navigate('Creator', { creatorId: creator.id })}
          />
        ))}
      </YStack>
    </>
  );
}
