import { useState, type ReactElement } from 'react';

import { FloatingHeaderButton } from '@/components/details/floating-header';
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import { useDateContext } from '@/hooks/use-clock';
import { useFollowActions } from '@/hooks/use-follow-actions';
import type { AlertMode, ItemDetails } from '@/lib/api/generated';
import { isMarkedByEpisode } from '@/lib/custom-items/summary';
import { formatDate, type DateContext } from '@/lib/format/dates';
import { isRegularEpisode } from '@/lib/progress/episodes';

type AlertChoice = AlertMode | 'off';

const OFF_OPTION: SheetOption<AlertChoice> = {
  value: 'off',
  label: 'Off',
  description: 'It stays on your lists',
};

function describeSeasonEnd({ episodes }: ItemDetails, context: DateContext): string {
  const regularEpisodes = episodes.filter(isRegularEpisode);
  const nextEpisode = regularEpisodes.find(({ date }) => date !== null && date >= context.today);
  const finale = regularEpisodes.filter(({ season }) => season === nextEpisode?.season).at(-1);
  return finale?.date
    ? `Season ${finale.season} ends on ${formatDate(finale.date, context, 'long')}`
    : 'When its last episode airs';
}

function listUnmutedOptions(item: ItemDetails, context: DateContext): SheetOption<AlertChoice>[] {
  if (isMarkedByEpisode(item)) {
    return [
      { value: 'episodes', label: 'Every episode', description: 'On the morning it airs' },
      { value: 'premieres', label: 'Premieres only', description: 'When a season starts' },
      {
        value: 'season_complete',
        label: 'When a season is complete',
        description: describeSeasonEnd(item, context),
      },
    ];
  }
  const creator = item.isFollowed ? undefined : item.creators.find(({ isFollowed }) => isFollowed);
  const timing =
    item.category === 'event' ? 'On the morning of the event' : 'On the morning it comes out';
  const description = creator ? `With your alerts for ${creator.name}` : timing;
  return [{ value: 'episodes', label: 'On', description }];
}

interface AlertModeButtonProps {
  item: ItemDetails;
}

/** Chooses the alerts of `item`. It renders nothing unless the item or one of its creators is followed. */
export function AlertModeButton({ item }: AlertModeButtonProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const { setOptions } = useFollowActions(item);
  const dateContext = useDateContext();
  if (!item.isFollowed && !item.creators.some(({ isFollowed }) => isFollowed)) return null;

  const options = [...listUnmutedOptions(item, dateContext), OFF_OPTION];
  const choice = item.isMuted ? 'off' : item.alertMode;
  return (
    <>
      <FloatingHeaderButton
        icon={item.isMuted ? 'bellOff' : 'bell'}
        accessibilityLabel={`Alerts: ${options.find(({ value }) => value === choice)?.label}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Alerts for ${item.title}`}
        options={options}
        value={choice}
        onChange={(value) =>
          setOptions(value === 'off' ? { isMuted: true } : { isMuted: false, alertMode: value })
        }
      />
    </>
  );
}
