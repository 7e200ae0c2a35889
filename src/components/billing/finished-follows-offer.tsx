import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { RowGroup } from '@/components/ui/panel';
import { SettingsRow, ToggleRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { useFinishedFollows } from '@/hooks/queries/use-history';
import { useEnqueue } from '@/hooks/use-mutation-queue';
import { FINISHED_LABELS } from '@/lib/format/progress';
import { formatCount } from '@/lib/format/text';
import { createFollowMutation, type Mutation } from '@/lib/offline/mutations';
import { showToast } from '@/lib/toast';

interface FinishedFollowsOfferProps {
  /** How many unfollows make room for one follow. It exceeds 1 after a subscription has ended. */
  requiredCount: number;
  /** Queued again after the unfollows. */
  refusedMutations: Mutation[];
  refusedNames: string;
  onDone: () => void;
}

export function FinishedFollowsOffer({
  requiredCount,
  refusedMutations,
  refusedNames,
  onDone,
}: FinishedFollowsOfferProps): ReactElement | null {
  const { data: items = [] } = useFinishedFollows();
  const enqueue = useEnqueue();
  const [isOpen, setIsOpen] = useState(false);
  const [isKeptById, setIsKeptById] = useState<Partial<Record<string, boolean>>>({});
  if (items.length < requiredCount) return null;

  const selectedItems = items.filter(({ id }) => !isKeptById[id]);
  const hasRoom = selectedItems.length >= requiredCount;
  const selectionText = formatCount(selectedItems.length, 'title');

  function unfollowSelection(): void {
    const unfollows = selectedItems.map((item) => createFollowMutation(item, false));
    if (![...unfollows, ...refusedMutations].every(enqueue)) return;
    setIsOpen(false);
    onDone();
    showToast(`Unfollowed ${selectionText}${refusedNames && ` to follow ${refusedNames}`}`);
  }

  return (
    <RowGroup marginBottom="md">
      <SettingsRow
        icon="history"
        label={`Unfollow ${formatCount(items.length, 'finished title')}`}
        description="Makes room. Everything stays in History."
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={refusedNames ? `Make room for ${refusedNames}` : 'Make room'}
        description="These stay in History with their dates. You leave any group that you share them with."
      >
        <View>
          {items.map(({ id, title, category, coverUrl }) => (
            <ToggleRow
              key={id}
              role="checkbox"
              label={title}
              description={FINISHED_LABELS[category]}
              leading={<Cover url={coverUrl} category={category} width={34} />}
              isChecked={!isKeptById[id]}
              onChange={(isChecked) => setIsKeptById({ ...isKeptById, [id]: !isChecked })}
            />
          ))}
        </View>
        <SheetFooter>
          <Button
            label={hasRoom ? `Unfollow ${selectionText}` : `Choose at least ${requiredCount}`}
            isDisabled={!hasRoom}
            onPress={unfollowSelection}
          />
        </SheetFooter>
      </Sheet>
    </RowGroup>
  );
}
