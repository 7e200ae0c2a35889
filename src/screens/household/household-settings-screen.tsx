import { useEffect, type ReactElement } from 'react';

import { JoinCodeSection } from '@/components/household/join-code-section';
import { MemberRow } from '@/components/household/member-row';
import { RenameRow } from '@/components/household/rename-row';
import { useLeaveConfirmation } from '@/components/household/use-leave-confirmation';
import { SyncBanner } from '@/components/offline/sync-banner';
import { ConfirmActionRow } from '@/components/ui/confirm-action-row';
import { RowGroup } from '@/components/ui/panel';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { RowGroupSkeleton } from '@/components/ui/row-group-placeholder';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { useHousehold } from '@/hooks/queries/use-household';
import { useSession } from '@/hooks/use-session';
import type { Household } from '@/lib/api/generated';
import type { RootScreenProps } from '@/navigation/types';

interface HouseholdSettingsProps {
  household: Household;
}

function HouseholdSettings({ household }: HouseholdSettingsProps): ReactElement {
  const { userId } = useSession();
  const leaveConfirmation = useLeaveConfirmation(household);
  const isOwner = household.members.some((member) => member.id === userId && member.isOwner);

  return (
    <>
      <SyncBanner marginBottom="sm" />
      <RowGroup>
        <RenameRow name={household.name} isOwner={isOwner} />
      </RowGroup>
      <SectionHeader title="Members" />
      <RowGroup>
        {household.members.map((member) => (
          <MemberRow key={member.id} member={member} isRemovable={isOwner} />
        ))}
      </RowGroup>
      <JoinCodeSection household={household} isOwner={isOwner} />
      <RowGroup marginTop="xl">
        <ConfirmActionRow icon="signOut" label="Leave household" {...leaveConfirmation} />
      </RowGroup>
    </>
  );
}

export function HouseholdSettingsScreen({
  navigation,
}: RootScreenProps<'HouseholdSettings'>): ReactElement {
  const query = useHousehold();
  const hasLeft = query.data === null;

  useEffect(() => {
    if (hasLeft) navigation.popTo('Tabs', { screen: 'Together', params: { section: 'household' } });
  }, [hasLeft, navigation]);

  return (
    <ScrollScreen header={<ScreenHeader title="Manage household" />} onRefresh={query.refetch}>
      {query.data ? (
        <HouseholdSettings household={query.data} />
      ) : (
        <QueryPlaceholder
          query={query}
          errorTitle="Couldn’t load your household"
          skeleton={<RowGroupSkeleton rowCount={4} />}
        />
      )}
    </ScrollScreen>
  );
}
