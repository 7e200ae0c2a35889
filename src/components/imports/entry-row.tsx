import type { ReactElement } from 'react';

import { IconCircle } from '@/components/ui/icon-circle';
import { MetaLine } from '@/components/ui/meta-line';
import { RowCard } from '@/components/ui/row-card';
import type { ImportEntry } from '@/lib/api/generated';
import { ENTRY_REASON_LABELS, formatEntryFacts, formatTargetFacts } from '@/lib/format/imports';
import { joinDetails } from '@/lib/format/text';

import { ARTWORK_WIDTH, TargetArtwork } from './target-artwork';

function formatOutcome({ status, match, reason }: ImportEntry): string | null {
  if (status === 'skipped') return 'Skipped';
  if (match) return joinDetails(`Matched to ${match.title}`, formatTargetFacts(match));
  return reason && ENTRY_REASON_LABELS[reason];
}

interface EntryRowProps {
  entry: ImportEntry;
  /** Absent once the match can no longer be changed. */
  onPress?: () => void;
}

export function EntryRow({ entry, onPress }: EntryRowProps): ReactElement {
  const target = entry.match ?? entry.candidates[0];
  const facts = formatEntryFacts(entry);
  return (
    <RowCard
      title={entry.title}
      leading={
        target ? (
          <TargetArtwork target={target} />
        ) : (
          <IconCircle icon={entry.category ?? 'question'} size={ARTWORK_WIDTH} color="textMuted" />
        )
      }
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      {facts ? <MetaLine text={facts} /> : null}
      <MetaLine text={formatOutcome(entry)} isAccented={entry.status === 'ambiguous'} />
    </RowCard>
  );
}
