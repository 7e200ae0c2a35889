import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { DragScrollView } from '@/components/drag/drag-scroll-view';
import { SyncBanner } from '@/components/offline/sync-banner';
import { SectionHeader } from '@/components/ui/section-header';
import { useAssignItem } from './use-assign-item';
import { refreshGroups } from '@/hooks/queries/use-group-mutation';
import { useSession } from '@/hooks/use-session';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import type { Household, ItemLabel } from '@/lib/api/generated';
import { canEditGroup, type Assignment } from '@/lib/household/assignment';

import { AssignmentSheet } from './assignment-sheet';
import { HouseholdMembers } from './household-members';
import { HouseholdNotices } from './household-notices';
import { MemberSetGrid } from './member-set-grid';
import { UnassignedItems } from './unassigned-items';

interface HouseholdContentProps {
  household: Household;
  error: Error | null;
}

export function HouseholdContent({ household, error }: HouseholdContentProps): ReactElement {
  const session = useSession();
  const assignItem = useAssignItem(household);
  const sheet = useSheetValue<Assignment>();

  const handleDrop = (item: ItemLabel, memberSetKey: string): void => {
    const memberSet = household.memberSets.find(({ key }) => key === memberSetKey);
    const memberIds = memberSet?.members.map(({ id }) => id) ?? [];
    const assignment = { item, previousMemberIds: [], memberIds };
    // The sheet confirms a group that the user could not change later.
    if (canEditGroup(household, memberIds, session.userId)) assignItem(assignment);
    else sheet.open(assignment);
  };

  return (
    <>
      <DragScrollView onDrop={handleDrop} onRefresh={() => refreshGroups(session)}>
        <YStack gap="sm">
          <SyncBanner error={error} />
          <HouseholdMembers household={household} />
          <HouseholdNotices household={household} />
        </YStack>
        <UnassignedItems
          onSelect={(item) =>
            sheet.open({ item, previousMemberIds: [], memberIds: [session.userId] })
          }
        />
        <SectionHeader title="Who Watches?" />
        <MemberSetGrid household={household} />
      </DragScrollView>
      {sheet.value && (
        <AssignmentSheet
          household={household}
          draft={sheet.value}
          isOpen={sheet.isOpen}
          onAssign={assignItem}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
