import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { DropTarget } from '@/components/drag/drop-target';
import { useIsWide } from '@/hooks/use-layout';
import { useSession } from '@/hooks/use-session';
import type { Household } from '@/lib/api/generated';
import { formatMemberSetName } from '@/lib/format/viewing-groups';

import { MemberSetCard } from './member-set-card';

interface MemberSetGridProps {
  household: Household;
}

export function MemberSetGrid({ household }: MemberSetGridProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const width = useIsWide() ? '45%' : '100%';

  return (
    <XStack flexWrap="wrap" gap="sm">
      {household.memberSets.map((memberSet) => {
        const memberIds = memberSet.members.map(({ id }) => id);
        return (
          <DropTarget key={memberSet.key} targetKey={memberSet.key} style={{ flexGrow: 1, width }}>
            {(dropState) => (
              <MemberSetCard
                name={formatMemberSetName(household, memberIds, userId)}
                memberSet={memberSet}
                dropState={dropState}
                onPress={() => navigation.navigate('MemberSet', { memberIds })}
              />
            )}
          </DropTarget>
        );
      })}
    </XStack>
  );
}
