import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { DateField } from '@/components/ui/date-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDateContext, useToday } from '@/hooks/use-clock';
import { useEnqueueWithUndo } from '@/hooks/use-mutation-queue';
import type { Episode, ItemLabel, Progress } from '@/lib/api/generated';
import { MIN_COMPLETION_DATE } from '@/lib/api/generated/constants.gen';
import { formatDate } from '@/lib/format/dates';
import { FINISHED_LABELS } from '@/lib/format/progress';
import { formatEpisodeCode } from '@/lib/format/releases';

interface DateFormProps {
  /** Null if unknown, and undefined if it has not loaded. */
  date: string | null | undefined;
  onSubmit: (date: string | null) => void;
}

function DateForm({ date, onSubmit }: DateFormProps): ReactElement {
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<string>();
  const value = selectedDate ?? date ?? today;

  return (
    <>
      <DateField
        key={date}
        value={value}
        minDate={MIN_COMPLETION_DATE}
        maxDate={today}
        onChange={setSelectedDate}
      />
      <YStack gap="sm">
        <Button label="Save date" onPress={() => onSubmit(value)} />
        {date !== null && (
          <Button variant="secondary" label="I don’t remember" onPress={() => onSubmit(null)} />
        )}
      </YStack>
    </>
  );
}

interface CompletionDateSheetProps extends Pick<DateFormProps, 'date'> {
  item: ItemLabel & { progress: Progress };
  episode?: Episode;
  isOpen: boolean;
  onClose: () => void;
  onSaved?: () => void;
}

export function CompletionDateSheet({
  item,
  episode,
  date,
  isOpen,
  onClose,
  onSaved,
}: CompletionDateSheetProps): ReactElement {
  const enqueueWithUndo = useEnqueueWithUndo();
  const dateContext = useDateContext();
  const title = episode
    ? `${item.title} ${formatEpisodeCode(episode.season, episode.number)}`
    : item.title;

  function saveDate(newDate: string | null): void {
    onClose();
    if (newDate === date) return;
    onSaved?.();
    enqueueWithUndo(
      { kind: 'completion_date', targetId: item.id, title, episodeId: episode?.id, date: newDate },
      newDate
        ? `Moved ${title} to ${formatDate(newDate, dateContext)}`
        : `Cleared the date of ${title}`,
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`${FINISHED_LABELS[item.category]} on`}
      description={title}
      leading={<Cover url={item.coverUrl} category={item.category} width={40} />}
    >
      {item.progress.airedCount > 0 && !episode && (
        <Text variant="meta">
          The day of the last episode you saw. Episodes dated later move to it too, and “I don’t
          remember” clears the date of every episode.
        </Text>
      )}
      <DateForm key={title} date={date} onSubmit={saveDate} />
    </Sheet>
  );
}
