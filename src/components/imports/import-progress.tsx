import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { RowGroup } from '@/components/ui/panel';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SettingsRow } from '@/components/ui/settings-row';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import {
  formatImportContents,
  formatImportSources,
  formatRemainingTime,
  IMPORT_STATUS_LABELS,
} from '@/lib/format/imports';
import { formatNumber } from '@/lib/format/text';

import { CancelImportButton } from './cancel-import-button';
import { getImportIcon, type ImportProps } from './import-row';
import { RecentCovers } from './recent-covers';

function MatchingProgress({ summary }: ImportProps): ReactElement {
  const { entryCount, statusCounts, remainingSeconds } = summary;
  const checkedCount = entryCount - statusCounts.pending;
  return (
    <YStack gap="sm" paddingTop="sm" paddingBottom={10}>
      <ProgressBar value={checkedCount} max={entryCount} accessibilityLabel="Titles checked" />
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap="md">
        <Text variant="meta" font="semibold" color="text">
          {formatNumber(checkedCount)} of {formatNumber(entryCount)}
        </Text>
        {remainingSeconds !== null && (
          <Text variant="meta">{formatRemainingTime(remainingSeconds)}</Text>
        )}
      </XStack>
    </YStack>
  );
}

/** An import that the server is matching, applying or undoing. */
export function ImportProgress({ summary }: ImportProps): ReactElement {
  const isMatching = summary.status === 'matching';
  return (
    <YStack gap="md">
      <EmptyState
        isCompact
        artwork={<FannedCovers covers={['nightDesk', 'theSaltLine', 'signalLost']} />}
        title={IMPORT_STATUS_LABELS[summary.status]}
        message={
          isMatching
            ? 'You can leave and come back.\nNothing changes until you confirm.'
            : 'You can leave. It carries on without you.'
        }
      />
      <RowGroup marginTop="sm">
        <SettingsRow
          icon={getImportIcon(summary)}
          label={formatImportSources(summary)}
          description={formatImportContents(summary)}
          trailing={!isMatching && <Spinner accessibilityLabel="Working" />}
        />
        {isMatching && <MatchingProgress summary={summary} />}
      </RowGroup>
      <RecentCovers summary={summary} />
      {isMatching && <CancelImportButton importId={summary.id} />}
    </YStack>
  );
}
