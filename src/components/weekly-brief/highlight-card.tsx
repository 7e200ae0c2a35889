import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { useEntryHandlers } from '@/components/brief/use-entry-handlers';
import { BackdropCard } from '@/components/ui/backdrop-card';
import { Chip } from '@/components/ui/chip';
import { useDateContext } from '@/hooks/use-clock';
import type { BriefEntry } from '@/lib/api/generated';
import { formatDayDistance, formatImminentDay } from '@/lib/format/dates';
import { formatReleaseDateTime, formatReleaseDetail } from '@/lib/format/releases';

interface HighlightCardProps {
  entry: BriefEntry;
}

export function HighlightCard({ entry }: HighlightCardProps): ReactElement {
  const context = useDateContext();
  const { openItem, openActions } = useEntryHandlers(entry);

  return (
    <BackdropCard
      artwork={entry}
      title={entry.title}
      chip={
        <XStack flexWrap="wrap" gap={6}>
          <Chip tone="accent" label="Don’t miss" />
          {entry.date ? (
            <Chip
              tone={formatImminentDay(entry.date, context.today) ? 'amber' : 'neutral'}
              label={formatDayDistance(entry.date, context.today)}
            />
          ) : null}
        </XStack>
      }
      details={[formatReleaseDetail(entry, entry.subtitle), formatReleaseDateTime(entry, context)]}
      onPress={openItem}
      onLongPress={openActions}
    />
  );
}
