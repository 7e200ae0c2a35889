import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { AssignmentOffer } from '@/components/household/assignment-offer';
import { AssignmentSheet } from '@/components/household/assignment-sheet';
import { HouseholdPlaceholder } from '@/components/household/household-placeholder';
import { MemberSetRow } from '@/components/household/member-set-row';
import { useMemberSetUpNext } from '@/components/household/use-member-set-up-next';
import { SyncBanner } from '@/components/offline/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionList } from '@/components/ui/section-list';
import { RowsSkeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useAssignItem } from '@/components/household/use-assign-item';
import { useHousehold, useHouseholdItems } from '@/hooks/queries/use-household';
import { useSession } from '@/hooks/use-session';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import type { Household, ItemLabel } from '@/lib/api/generated';
import { formatMemberSetName } from '@/lib/format/viewing-groups';
import type { RootScreenProps } from '@/navigation/types';

interface MemberSetItemsProps {
  household: Household;
  memberIds: string[];
}

function MemberSetItems({ household, memberIds }: MemberSetItemsProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const query = useHouseholdItems(memberIds);
  const upNext = useMemberSetUpNext(memberIds);
  const assignItem = useAssignItem(household);
  const sheet = useSheetValue<ItemLabel>();

  return (
    <Screen
      header={
        <ScreenHeader
          overline="Who Watches?"
          title={formatMemberSetName(household, memberIds, userId)}
        />
      }
      width="wide"
    >
      <SectionList
        sections={[{ key: 'items', items: query.data?.items ?? [] }]}
        getKey={(item) => item.id}
        renderItem={(item) => (
          <MemberSetRow item={item} upNext={upNext} onMove={() => sheet.open(item)} />
        )}
        header={
          query.data && (
            <>
              <SyncBanner error={query.error} marginBottom="sm" />
              <AssignmentOffer marginBottom="sm" />
            </>
          )
        }
        empty={
          query.data ? (
            <EmptyState
              icon="tv"
              title="No titles yet"
              message="Drag a title from Still to Decide onto this group, or tap it and pick people."
              action={{ label: 'Go to Still to Decide', onPress: navigation.goBack }}
            />
          ) : (
            <QueryPlaceholder
              query={query}
              errorTitle="Couldn’t load these titles"
              skeleton={
                <SkeletonGroup>
                  <RowsSkeleton rowCount={4} />
                </SkeletonGroup>
              }
            />
          )
        }
        onRefresh={() => Promise.all([query.refetch(), upNext.query.refetch()])}
        paging={query}
      />
      {sheet.value && (
        <AssignmentSheet
          household={household}
          draft={{ item: sheet.value, previousMemberIds: memberIds, memberIds }}
          isOpen={sheet.isOpen}
          onAssign={assignItem}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}

export function MemberSetScreen({ navigation, route }: RootScreenProps<'MemberSet'>): ReactElement {
  const { memberIds } = route.params;
  const isFocused = useIsFocused();
  const query = useHousehold();
  const household = query.data;
  const hasFormerMember =
    household && memberIds.some((id) => !household.members.some((member) => member.id === id));

  useEffect(() => {
    if (isFocused && hasFormerMember) navigation.goBack();
  }, [hasFormerMember, isFocused, navigation]);

  if (!household) {
    return (
      <Screen width="wide" header={<ScreenHeader title="Household" />}>
        <HouseholdPlaceholder query={query} />
      </Screen>
    );
  }
  return <MemberSetItems household={household} memberIds={memberIds} />;
}
