import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { PillTabs } from '@/components/ui/pill-tabs';
import { SectionHeader } from '@/components/ui/section-header';
import type { ImportFollowKind } from '@/hooks/queries/use-imports';
import type { Import } from '@/lib/api/generated';
import { formatFollowLimit } from '@/lib/format/imports';
import { formatNumber } from '@/lib/format/text';

const KIND_HINTS: Record<ImportFollowKind, string> = {
  titles: 'Those with something coming are picked first.',
  authors: 'Follow an author to hear of their next book.',
};

interface FollowChoiceHeaderProps {
  counts: Import['follows'];
  kind: ImportFollowKind;
  onKindChange: (kind: ImportFollowKind) => void;
  onSelectAll: (isSelected: boolean) => void;
  hasSelectedRow: boolean;
}

export function FollowChoiceHeader({
  counts,
  kind,
  onKindChange,
  onSelectAll,
  hasSelectedRow,
}: FollowChoiceHeaderProps): ReactElement | null {
  const { titleCount, authorCount, selectedCount } = counts;
  const offeredCount = titleCount + authorCount;
  if (offeredCount === 0) return null;

  const action = {
    label: hasSelectedRow ? 'Clear' : 'Select all',
    onPress: () => onSelectAll(!hasSelectedRow),
  };
  return (
    <>
      <SectionHeader
        title={`Follow ${formatNumber(selectedCount)} of ${formatNumber(offeredCount)}`}
        description={[KIND_HINTS[kind], formatFollowLimit(counts)].filter(Boolean).join(' ')}
        action={kind === 'titles' ? action : undefined}
      />
      {titleCount > 0 && authorCount > 0 && (
        <View paddingBottom="sm">
          <PillTabs
            accessibilityLabel="What to follow"
            options={[
              { value: 'titles', label: `Titles ${formatNumber(titleCount)}` },
              { value: 'authors', label: `Authors ${formatNumber(authorCount)}` },
            ]}
            value={kind}
            onChange={onKindChange}
          />
        </View>
      )}
    </>
  );
}
