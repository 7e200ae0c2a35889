import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { SyncBanner } from '@/components/offline/sync-banner';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { RowCard } from '@/components/ui/row-card';
import { RowGroupSkeleton } from '@/components/ui/row-group-placeholder';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionList } from '@/components/ui/section-list';
import { Text } from '@/components/ui/text';
import { useBlockedUsers, useUnblockUser } from '@/hooks/use-moderation';
import type { Person } from '@/lib/api/generated';

interface BlockedUserRowProps {
  person: Person;
}

function BlockedUserRow({ person }: BlockedUserRowProps): ReactElement {
  const { mutate, isPending, variables } = useUnblockUser();
  const { id, displayName } = person;

  return (
    <RowCard
      title={displayName}
      leading={<Avatar name={displayName} />}
      control={
        <Button
          label="Unblock"
          variant="secondary"
          size="small"
          accessibilityLabel={`Unblock ${displayName}`}
          isLoading={isPending && variables.id === id}
          onPress={() => mutate(person)}
        />
      }
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  const query = useBlockedUsers();
  const people = query.data;

  return (
    <Screen header={<ScreenHeader title="Blocked people" />}>
      <SectionList
        isSingleColumn
        sections={[{ key: 'people', items: people ?? [] }]}
        getKey={(person) => person.id}
        renderItem={(person) => <BlockedUserRow person={person} />}
        header={
          people &&
          people.length > 0 && (
            <YStack gap="sm" paddingBottom="md">
              <SyncBanner error={query.error} />
              <Text color="textMuted">Unblocking someone doesn’t make you friends again.</Text>
            </YStack>
          )
        }
        empty={
          people ? (
            <EmptyState
              icon="block"
              title="Nobody is blocked"
              message="People you block can’t see you or invite you. They will be listed here."
            />
          ) : (
            <QueryPlaceholder
              query={query}
              errorTitle="Couldn’t load blocked people"
              skeleton={<RowGroupSkeleton rowCount={2} />}
            />
          )
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
