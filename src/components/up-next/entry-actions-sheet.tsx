import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { useItemActions } from '@/components/items/use-item-actions';
import { Cover } from '@/components/ui/cover';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { useItem } from '@/hooks/queries/use-item';
import { useToday } from '@/hooks/use-clock';
import { useMarkEpisodes } from '@/hooks/use-mark-episodes';
import { useEnqueueWithUndo } from '@/hooks/use-mutation-queue';
import { useSession } from '@/hooks/use-session';
import type { Episode, UpNextEntry } from '@/lib/api/generated';
import { formatEpisodeCode } from '@/lib/format/releases';
import { formatCount } from '@/lib/format/text';
import { formatNextStep } from '@/lib/format/up-next';
import { formatNames } from '@/lib/format/viewing-groups';
import { hasAired, isRegularEpisode } from '@/lib/progress/episodes';
import { SIZE } from '@/lib/theme/metrics';
import { findNextEpisode, hasEpisodes } from '@/lib/up-next/progress';

interface EntryActionsProps {
  entry: UpNextEntry;
  onClose: () => void;
}

/** Moves the viewers a season ahead or an episode back. A title page marks only for the user's group. */
function ProgressRows({ entry, onClose }: EntryActionsProps): ReactElement | null {
  const { item: show } = useItem(entry.item.id);
  const time = { today: useToday(), now: useSession().services.clock.getNow() };
  const markEpisodes = useMarkEpisodes(entry.item, entry.viewers);
  const nextEpisode = findNextEpisode(entry);
  const episodes = show?.episodes.filter(isRegularEpisode) ?? [];
  const nextIndex = episodes.findIndex(({ id }) => id === nextEpisode?.id);
  if (!nextEpisode || nextIndex === -1) return null;

  const names = formatNames(
    entry.section === 'shared' ? [...entry.viewers, ...entry.coViewers] : entry.viewers,
  );
  const previousEpisode = episodes[nextIndex - 1];
  const seasonEpisodes = episodes
    .slice(nextIndex)
    .filter((episode) => episode.season === nextEpisode.season && hasAired(episode, time));
  const markAndClose = (markedEpisodes: Episode[], isDone: boolean): void => {
    markEpisodes(markedEpisodes, isDone);
    onClose();
  };

  return (
    <>
      {seasonEpisodes.length > 1 && (
        <SettingsRow
          icon="checkAll"
          label={`Mark the rest of season ${nextEpisode.season}`}
          description={`${formatCount(seasonEpisodes.length, 'episode')} for ${names}`}
          trailing={null}
          onPress={() => markAndClose(seasonEpisodes, true)}
        />
      )}
      {previousEpisode && (
        <SettingsRow
          icon="back"
          label={`Go back to ${formatEpisodeCode(previousEpisode.season, previousEpisode.number)}`}
          description={`Unmarks it for ${names}`}
          trailing={null}
          onPress={() => markAndClose([previousEpisode], false)}
        />
      )}
    </>
  );
}

export function EntryActionsSheet({
  entry,
  isOpen,
  onClose,
}: EntryActionsProps & { isOpen: boolean }): ReactElement {
  const { id, title, category, coverUrl } = entry.item;
  const enqueueWithUndo = useEnqueueWithUndo();
  const openItemActions = useItemActions(entry.item);

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      description={formatNextStep(entry)}
      leading={<Cover url={coverUrl} category={category} width={SIZE.md} />}
      onClose={onClose}
    >
      <View>
        {hasEpisodes(entry) && <ProgressRows entry={entry} onClose={onClose} />}
        <SettingsRow
          icon="eyeOff"
          label="Hide from Up Next"
          description={hasEpisodes(entry) ? 'It comes back when you mark an episode' : undefined}
          trailing={null}
          onPress={() => {
            enqueueWithUndo({ kind: 'hide', targetId: id, title }, `${title} hidden from Up Next`);
            onClose();
          }}
        />
        <SettingsRow
          icon="more"
          label="More"
          onPress={() => {
            onClose();
            openItemActions();
          }}
        />
      </View>
    </Sheet>
  );
}
