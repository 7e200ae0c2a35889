import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { DropTarget } from '@/components/drag/drop-target';
import { useMemberSetBacklogs } from '@/hooks/queries/use-household';
import { useIsWide } from '@/hooks/use-layout';
import { useSession } from '@/hooks/use-session';
import type { Household } from '@/lib/api/generated';
import { formatBacklog } from '@/lib/format/up-next';
import { formatMemberSetName } from '@/lib/format/viewing-groups';
import { SPACE } from '@/lib/theme/metrics';

import { MemberSetCard } from './member-set-card';

// The space between two cards is part of their drop targets, so a drop there is not lost.
const CELL_PADDING = SPACE.sm / 2;

interface MemberSetGridProps {
  household: Household;
}

export function MemberSetGrid({ household }: MemberSetGridProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const width = useIsWide() ? '50%' : '100%';
  const backlogs = useMemberSetBacklogs().data;

  return (
    <XStack flexWrap="wrap" margin={-CELL_PADDING}>
      {household.memberSets.map((memberSet) => {
        const memberIds = memberSet.members.map(({ id }) => id);
        const backlog = backlogs?.find(({ memberSetKey }) => memberSetKey === memberSet.key);
        return (
          <DropTarget
            key={memberSet.key}
            targetKey={memberSet.key}
            style={{ width, padding: CELL_PADDING }}
          >
            {(dropState) => (
              <MemberSetCard
                name={formatMemberSetName(household, memberIds, userId)}
                memberSet={memberSet}
                backlogLabel={backlogs && memberSet.itemCount > 0 ? formatBacklog(backlog) : null}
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
