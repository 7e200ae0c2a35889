import { useState, type ReactElement } from 'react';

import { SettingsRow } from '@/components/ui/settings-row';
import { useCompletionDate } from '@/hooks/queries/use-history';
import { useDateContext } from '@/hooks/use-clock';
import type { Episode, ItemDetails } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';
import { UNKNOWN_DATE_LABEL } from '@/lib/format/history';
import { FINISHED_LABELS } from '@/lib/format/progress';

import { CompletionDateSheet } from './completion-date-sheet';

interface CompletionDateRowProps {
  item: ItemDetails;
  episode?: Episode;
  onSaved: () => void;
}

function MarkedDateRow(props: CompletionDateRowProps): ReactElement {
  const { item, episode } = props;
  const date = useCompletionDate(item.id, episode?.id);
  const dateContext = useDateContext();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon="calendarCheck"
        label={`${FINISHED_LABELS[item.category]} on`}
        value={date === null ? UNKNOWN_DATE_LABEL : date && formatDate(date, dateContext)}
        onPress={() => setIsOpen(true)}
      />
      <CompletionDateSheet
        {...props}
        date={date}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Shows and edits the date of `episode`, or else of `item`. Renders nothing without a mark. */
export function CompletionDateRow(props: CompletionDateRowProps): ReactElement | null {
  const { isFinished, watchedCount } = props.item.progress;
  const isMarked = props.episode?.isDone ?? (isFinished || watchedCount > 0);
  return isMarked ? <MarkedDateRow {...props} /> : null;
}
