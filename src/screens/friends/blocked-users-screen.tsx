import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { BlockedUserRow } from '@/components/moderation/blocked-user-row';
import { ReportSheet } from '@/components/moderation/report-sheet';
import { SyncBanner } from '@/components/offline/sync-banner';
import { PeopleSkeleton } from '@/components/people/people-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionList } from '@/components/ui/section-list';
import { Text } from '@/components/ui/text';
import { useBlockedUsers } from '@/hooks/queries/use-moderation';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import type { Person } from '@/lib/api/generated';

export function BlockedUsersScreen(): ReactElement {
  const query = useBlockedUsers();
  const reportSheet = useSheetValue<Person>();
  const people = query.data;

  return (
    <Screen header={<ScreenHeader title="Blocked people" />}>
      <SectionList
        isSingleColumn
        sections={[{ key: 'people', items: people ?? [] }]}
        getKey={(person) => person.id}
        renderItem={(person) => (
          <BlockedUserRow person={person} onReport={() => reportSheet.open(person)} />
        )}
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
              skeleton={<PeopleSkeleton />}
            />
          )
        }
        onRefresh={query.refetch}
      />
      {reportSheet.value && (
        <ReportSheet
          key={reportSheet.value.id}
          person={reportSheet.value}
          isOpen={reportSheet.isOpen}
          onClose={reportSheet.close}
        />
      )}
    </Screen>
  );
}
