import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { SectionList, type ListSection } from '@/components/ui/section-list';
import { Text } from '@/components/ui/text';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import { useHasLargeText, usePageWidth } from '@/hooks/use-layout';
import type { Paging } from '@/hooks/use-next-page-request';
import type { HistoryEntry } from '@/lib/api/generated';
import { formatHistoryMonth } from '@/lib/format/history';
import { SPACE } from '@/lib/theme/metrics';

import { CompletionDateSheet } from './completion-date-sheet';
import { HistoryTile } from './history-tile';

const TILE_GAP = 10;
const TILE_WIDTH = 116;
const LARGE_TEXT_TILE_WIDTH = 170;

/** Each item of a section is one row of tiles. */
function createMonthSections(
  entries: HistoryEntry[],
  columnCount: number,
  hasYears: boolean,
): ListSection<HistoryEntry[]>[] {
  const rowsByMonth = new Map<string, HistoryEntry[][]>();
  for (const entry of entries) {
    const month = formatHistoryMonth(entry.date, hasYears);
    const rows = rowsByMonth.get(month) ?? [];
    const lastRow = rows.at(-1);
    if (lastRow && lastRow.length < columnCount) lastRow.push(entry);
    else rows.push([entry]);
    rowsByMonth.set(month, rows);
  }
  return [...rowsByMonth].map(([month, rows]) => ({
    key: month,
    content: (
      <View paddingTop="md" paddingBottom={10}>
        <Text variant="label" color="textMuted" role="heading">
          {month}
        </Text>
      </View>
    ),
    items: rows,
  }));
}

interface HistoryGridProps {
  entries: HistoryEntry[] | undefined;
  /** Whether a month's heading names its year. */
  hasYears: boolean;
  header: ReactNode;
  empty: ReactNode;
  footer: ReactNode;
  paging: Paging;
  scrollResetKey: string;
  onRefresh: () => Promise<unknown>;
}

export function HistoryGrid({ entries, hasYears, ...listProps }: HistoryGridProps): ReactElement {
  const dateSheet = useSheetValue<HistoryEntry>();
  const gridWidth = usePageWidth() - 2 * SPACE.lg;
  const columnCount = Math.round(
    (gridWidth + TILE_GAP) / (useHasLargeText() ? LARGE_TEXT_TILE_WIDTH : TILE_WIDTH),
  );
  const tileWidth = Math.floor((gridWidth + TILE_GAP) / columnCount) - TILE_GAP;
  const sections = useMemo(
    () => createMonthSections(entries ?? [], columnCount, hasYears),
    [entries, columnCount, hasYears],
  );

  return (
    <>
      <SectionList
        {...listProps}
        isSingleColumn
        sections={sections}
        getKey={(row) => row.map(({ id }) => id).join()}
        renderItem={(row) => (
          <XStack alignItems="flex-start" gap={TILE_GAP} paddingBottom="xs">
            {row.map((entry) => (
              <HistoryTile
                key={entry.id}
                entry={entry}
                width={tileWidth}
                onEditDate={dateSheet.open}
              />
            ))}
          </XStack>
        )}
      />
      {dateSheet.value && (
        <CompletionDateSheet
          item={dateSheet.value}
          date={dateSheet.value.date}
          isOpen={dateSheet.isOpen}
          onClose={dateSheet.close}
        />
      )}
    </>
  );
}
