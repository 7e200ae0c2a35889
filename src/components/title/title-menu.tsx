import { useState, type ReactElement } from 'react';
import { View } from 'tamagui';

import { IconButton } from '@/components/ui/icon-button';
import { SettingsRow, ToggleRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { useFollowActions } from '@/hooks/use-follow-actions';
import { useMarkAiredEpisodes } from '@/hooks/use-mark-episodes';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { ItemDetails } from '@/lib/api/generated';

interface TitleMenuProps {
  item: ItemDetails;
}

export function TitleMenu({ item }: TitleMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { follow, unfollow, setOptions } = useFollowActions(item);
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
      <IconButton icon="more" accessibilityLabel="More options" onPress={() => setIsOpen(true)} />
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
          {item.isFollowed ? (
            <>
              <ToggleRow
                icon="bellOff"
                label="Mute alerts"
                description="It stays in your brief and list."
                isChecked={item.isMuted}
                onChange={(isMuted) => setOptions({ isMuted })}
              />
              <ToggleRow
                icon="eyeOff"
                label="Keep private"
                description="Hidden from friends, household and shared links."
                isChecked={item.isPrivate}
                onChange={(isPrivate) => setOptions({ isPrivate })}
              />
              <SettingsRow
                icon="minus"
                label="Unfollow"
                isDestructive
                trailing={null}
                onPress={() => closeAndRun(unfollow)}
              />
            </>
          ) : (
            <SettingsRow
              icon="plus"
              label="Follow"
              description="Then you can mute it or keep it private."
              trailing={null}
              onPress={follow}
            />
          )}
        </View>
      </Sheet>
    </>
  );
}
