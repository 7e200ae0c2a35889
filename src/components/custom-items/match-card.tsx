import type { ReactElement } from 'react';

import { QuestionCard } from '@/components/alerts/question-card';
import { useDateContext } from '@/hooks/use-clock';
import { useEnqueueWithUndo } from '@/hooks/use-mutation-queue';
import type { CustomItemMatch } from '@/lib/api/generated';
import { formatItemStatus } from '@/lib/format/item-status';
import { joinDetails } from '@/lib/format/text';
import { getMutationTarget } from '@/lib/offline/mutations';

interface MatchCardProps {
  match: CustomItemMatch;
  /** Receives the id of the catalog item. */
  onAccept?: (itemId: string) => void;
}

export function MatchCard({ match: { customItem, item }, onAccept }: MatchCardProps): ReactElement {
  const dateContext = useDateContext();
  const enqueueWithUndo = useEnqueueWithUndo();
  const answerMatch = (isAccepted: boolean): void => {
    const isQueued = enqueueWithUndo(
      {
        kind: 'custom_item_match_answer',
        ...getMutationTarget(customItem),
        customSummary: customItem,
        catalogSummary: item,
        isAccepted,
      },
      isAccepted ? `${item.title} replaced your title` : 'We’ll keep looking',
    );
    if (isQueued && isAccepted) onAccept?.(item.id);
  };

  return (
    <QuestionCard
      item={item}
      question="Is this it?"
      detail={joinDetails(item.title, item.subtitle, formatItemStatus(item, dateContext))}
      declineAction={{ label: 'No', onPress: () => answerMatch(false) }}
      acceptAction={{ label: 'That’s it', onPress: () => answerMatch(true) }}
    />
  );
}
