import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { EntryRow } from '@/components/imports/entry-row';
import { MatchForm } from '@/components/imports/match-form';
import { EmptyState } from '@/components/ui/empty-state';
import { PillTabs, type PillOption } from '@/components/ui/pill-tabs';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionList } from '@/components/ui/section-list';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import { useImportEntries, useImports, type ImportEntryFilter } from '@/hooks/queries/use-imports';
import type { ImportEntry } from '@/lib/api/generated';
import { formatEntryFacts } from '@/lib/format/imports';
import type { RootScreenProps } from '@/navigation/types';

const FILTER_OPTIONS: PillOption<ImportEntryFilter>[] = [
  { value: 'unresolved', label: 'Not matched' },
  { value: 'skipped', label: 'Skipped' },
  { value: 'all', label: 'All' },
];

export function ImportEntriesScreen({
  navigation,
  route,
}: RootScreenProps<'ImportEntries'>): ReactElement {
  const { importId } = route.params;
  const summary = useImports().data?.find(({ id }) => id === importId);
  const isEditable = summary?.status === 'ready';
  const isResolved = summary?.statusCounts.ambiguous === 0 && summary.statusCounts.unmatched === 0;
  const [filter, setFilter] = useState<ImportEntryFilter>(isResolved ? 'all' : 'unresolved');
  const query = useImportEntries(importId, filter);
  const sheet = useSheetValue<ImportEntry>();

  return (
    <Screen width="wide" header={<ScreenHeader title="Matches" />}>
      <View paddingHorizontal="lg" paddingBottom="sm">
        <PillTabs
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
          accessibilityLabel="Filter"
        />
      </View>
      <SectionList
        sections={[{ key: 'entries', items: query.data ?? [] }]}
        getKey={({ id }) => String(id)}
        renderItem={(entry) => (
          <EntryRow entry={entry} onPress={isEditable ? () => sheet.open(entry) : undefined} />
        )}
        header={
          isEditable &&
          Boolean(query.data?.length) && (
            <View paddingBottom="md">
              <Text variant="meta">
                Tap a title to choose its match. Titles without one are left out.
              </Text>
            </View>
          )
        }
        empty={
          query.data ? (
            <EmptyState
              icon="checkCircle"
              title={filter === 'skipped' ? 'Nothing skipped' : 'All settled'}
              message="No title is waiting here."
              action={{ label: 'Back to the import', onPress: navigation.goBack }}
            />
          ) : (
            <QueryPlaceholder query={query} errorTitle="Couldn’t load these titles" />
          )
        }
        paging={query}
        scrollResetKey={filter}
        onRefresh={query.refetch}
      />
      {sheet.value && (
        <Sheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          title={sheet.value.title}
          description={formatEntryFacts(sheet.value) || 'Which one do you mean?'}
        >
          <MatchForm
            key={sheet.value.id}
            importId={importId}
            entry={sheet.value}
            onResolved={sheet.close}
          />
        </Sheet>
      )}
    </Screen>
  );
}
