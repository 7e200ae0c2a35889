import type { ReactElement } from 'react';

import { ItemRow } from '@/components/items/item-row';
import { SyncBanner } from '@/components/offline/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { IconButton } from '@/components/ui/icon-button';
import { MetaLine } from '@/components/ui/meta-line';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionList } from '@/components/ui/section-list';
import { ReadingInvitationCard } from '@/components/viewing-groups/reading-invitation-card';
import { ViewingGroupSheet } from '@/components/viewing-groups/viewing-group-sheet';
import { useSession } from '@/hooks/use-session';
import { useSheetValue } from '@/hooks/use-sheet-value';
import { useReadingOverview } from '@/hooks/use-viewing-groups';
import type { ItemLabel, ReadingGroup, ReadingInvitation } from '@/lib/api/generated';
import { formatNames, formatReadingProgress } from '@/lib/format/viewing-groups';
import type { RootScreenProps } from '@/navigation/types';

export function ReadingGroupsScreen({
  navigation,
}: RootScreenProps<'ReadingGroups'>): ReactElement {
  const { userId } = useSession();
  const query = useReadingOverview();
  const sheet = useSheetValue<ItemLabel>();
  const openBookPicker = (): void => navigation.navigate('BookPicker');

  const renderGroup = ({ item, members }: ReadingGroup): ReactElement => {
    const otherMembers = members.filter(({ id }) => id !== userId);
    return (
      <ItemRow
        item={item}
        control={
          <IconButton
            icon="users"
            accessibilityLabel={`Readers of ${item.title}`}
            onPress={() => sheet.open(item)}
          />
        }
        onPress={() => navigation.navigate('Item', { itemId: item.id })}
      >
        <MetaLine
          text={otherMembers.length > 0 ? `With ${formatNames(otherMembers)}` : 'Only you so far'}
        />
        {otherMembers.length > 0 && <MetaLine text={formatReadingProgress(members)} />}
      </ItemRow>
    );
  };

  const header = (
    <ScreenHeader title="Read Together">
      <IconButton
        icon="plus"
        variant="primary"
        accessibilityLabel="Start a reading group"
        onPress={openBookPicker}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header} width="wide">
      <SectionList<ReadingInvitation | ReadingGroup>
        sections={[
          {
            key: 'invitations',
            title: 'Invitations',
            description: 'If you join, the group sees when you have finished.',
            items: query.data?.invitations ?? [],
          },
          { key: 'groups', title: 'Your groups', items: query.data?.groups ?? [] },
        ]}
        getKey={(row) => ('inviter' in row ? row.id : row.item.id)}
        renderItem={(row) =>
          'inviter' in row ? (
            <ReadingInvitationCard key={row.id} invitation={row} />
          ) : (
            renderGroup(row)
          )
        }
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
    </Screen>
  );
}
