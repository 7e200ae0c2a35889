import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { SectionList, type ListSection } from '@/components/ui/section-list';
import { RowsSkeleton, Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import type { UpNext } from '@/hooks/queries/use-up-next';
import type { UpNextEntry, UpNextSection } from '@/lib/api/generated';
import { UP_NEXT_SECTIONS } from '@/lib/api/generated/constants.gen';

import { EntryActionsSheet } from './entry-actions-sheet';
import { EntryRow, FeaturedEntry } from './entry-cards';

const SECTION_TITLES: Record<UpNextSection, string | null> = {
  matching: null,
  shared: 'With others',
  unassigned: 'Still to Decide',
  incomplete: 'Someone would miss out',
};

const SKELETON = (
  <SkeletonGroup>
    <Skeleton height={196} borderRadius="xl" marginBottom="md" />
    <RowsSkeleton rowCount={4} />
  </SkeletonGroup>
);

interface UpNextListProps {
  upNext: UpNext;
  header: ReactNode;
  empty: ReactNode;
  scrollResetKey: string;
}

export function UpNextList({ upNext, empty, ...listProps }: UpNextListProps): ReactElement {
  const { entries, counts, query } = upNext;
  const sheet = useSheetValue<UpNextEntry>();
  const handlers = { onMark: upNext.freezeOrder, onOpenActions: sheet.open };
  const [featuredEntry, ...rowEntries] = entries;

  const createSection = (section: UpNextSection): ListSection<UpNextEntry> => ({
    key: section,
    items: rowEntries.filter((entry) => entry.section === section),
    content: (
      <>
        {SECTION_TITLES[section] && (
          <View paddingTop="sm" paddingBottom={10}>
            <Text variant="label" role="heading" color="textMuted">
              {SECTION_TITLES[section]}
            </Text>
          </View>
        )}
        {featuredEntry?.section === section && (
          <View paddingBottom="md">
            <FeaturedEntry entry={featuredEntry} {...handlers} />
          </View>
        )}
      </>
    ),
  });

  return (
    <>
      <SectionList
        {...listProps}
        sections={UP_NEXT_SECTIONS.filter((name) =>
          entries.some(({ section }) => section === name),
        ).map(createSection)}
        getKey={({ item }) => item.id}
        renderItem={(entry) => <EntryRow entry={entry} {...handlers} />}
        empty={
          counts ? (
            empty
          ) : (
            <QueryPlaceholder
              query={query}
              errorTitle="Couldn’t load Up Next"
              skeleton={SKELETON}
            />
          )
        }
        footer={
          featuredEntry && (
            <YStack paddingVertical="md">
              <Text variant="meta" textAlign="center">
                Hold a title to hide it.
              </Text>
            </YStack>
          )
        }
        paging={query}
        onRefresh={() => {
          upNext.releaseOrder();
          return query.refetch();
        }}
      />
      {sheet.value && (
        <EntryActionsSheet entry={sheet.value} isOpen={sheet.isOpen} onClose={sheet.close} />
      )}
    </>
  );
}
