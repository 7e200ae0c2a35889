import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { FloatingHeaderButton } from '@/components/details/floating-header';
import { FollowMenuRows } from '@/components/details/follow-controls';
import { CompletionDateRow } from '@/components/history/completion-date-row';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { useMarkAiredEpisodes } from '@/hooks/use-mark-episodes';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { ItemDetails } from '@/lib/api/generated';

interface ItemMenuProps {
  item: ItemDetails;
}

export function ItemMenu({ item }: ItemMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const markAiredEpisodes = useMarkAiredEpisodes(item);
  const openUrl = useOpenUrl();
  const { progress, trailerUrl } = item;
  const hasUnwatchedEpisodes =
    item.episodes.length > 0 && progress.watchedCount < progress.airedCount;

  const closeAndRun = (action: () => void): void => {
    setIsOpen(false);
    action();
  };

  return (
    <>
      <FloatingHeaderButton
        icon="more"
        accessibilityLabel="More options"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={item.title}>
        <View>
          {hasUnwatchedEpisodes && (
            <SettingsRow
              icon="checkAll"
              label="I’m caught up"
              description="Marks every episode that has aired."
              trailing={null}
              onPress={() => closeAndRun(markAiredEpisodes)}
            />
          )}
          {trailerUrl ? (
            <SettingsRow
              icon="playCircle"
              label="Watch the trailer"
              trailing={null}
              onPress={() => closeAndRun(() => openUrl(trailerUrl))}
            />
          ) : null}
          <CompletionDateRow item={item} onSaved={() => setIsOpen(false)} />
          <FollowMenuRows target={item} onClose={() => setIsOpen(false)} />
        </View>
      </Sheet>
    </>
  );
}
