import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SyncBanner } from '@/components/offline/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { SectionList } from '@/components/ui/section-list';
import { ReadingGroupRow } from '@/components/viewing-groups/reading-group-row';
import { ReadingInvitationCard } from '@/components/viewing-groups/reading-invitation-card';
import { ViewingGroupSheet } from '@/components/viewing-groups/viewing-group-sheet';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import { useReadingOverview } from '@/hooks/queries/use-viewing-groups';
import type { ItemLabel, ReadingGroup, ReadingInvitation } from '@/lib/api/generated';

export function ReadingGroupsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useReadingOverview();
  const { invitations = [], groups = [] } = query.data ?? {};
  const sheet = useSheetValue<ItemLabel>();
  const openBookPicker = (): void => navigation.navigate('BookPicker');

  function renderRow(row: ReadingInvitation | ReadingGroup): ReactElement {
    if ('members' in row) {
      return <ReadingGroupRow group={row} onShowMembers={() => sheet.open(row.item)} />;
    }
    const hasOtherGroup = groups.some(
      ({ item, members }) => item.id === row.item.id && members.length > 1,
    );
    // The key discards the card's request state when its cell is reused.
    return <ReadingInvitationCard key={row.id} invitation={row} hasOtherGroup={hasOtherGroup} />;
  }

  return (
    <>
      <SectionList<ReadingInvitation | ReadingGroup>
        sections={[
          {
            key: 'invitations',
            title: 'Invitations',
            description: 'If you join, the group sees when you have finished.',
            items: invitations,
          },
          { key: 'groups', title: 'Your groups', items: groups },
        ]}
        getKey={(row) => ('inviter' in row ? row.id : row.item.id)}
        renderItem={renderRow}
        header={query.data && <SyncBanner error={query.error} />}
        empty={
          query.data ? (
            <EmptyState
              artwork={
                <FannedCovers
                  covers={['theSecondWitness', 'lettersToALighthouse', 'emberAndOath']}
                />
              }
              title="Read a book together"
              message="Invite friends or your household, then see who is reading and who has finished."
              action={{ label: 'Pick a book', onPress: openBookPicker }}
            />
          ) : (
            <QueryPlaceholder query={query} errorTitle="Couldn’t load Read Together" />
          )
        }
        onRefresh={query.refetch}
      />
      {sheet.value && (
        <ViewingGroupSheet item={sheet.value} isOpen={sheet.isOpen} onClose={sheet.close} />
      )}
    </>
  );
}
