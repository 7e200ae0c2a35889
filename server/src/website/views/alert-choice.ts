import { ALERT_MODES, type AlertMode } from '../../lib/user-enums.js';
import { isMarkedByEpisode } from '../../modules/tracking/custom-items/policy.js';
import type { ItemDetails } from '../../modules/tracking/items/schemas.js';
import type { Action } from './actions.js';

export const ALERT_MODE_LABELS: Record<AlertMode, string> = {
  episodes: 'Every episode',
  premieres: 'Premieres only',
  season_complete: 'Whole seasons',
};

const ALERT_MODE_HINTS: Record<AlertMode, string> = {
  episodes: 'On the morning each episode airs.',
  premieres: 'When a season starts.',
  season_complete: 'When the last episode of a season airs.',
};

interface AlertOption extends Pick<Action, 'fields' | 'label'> {
  hint: string;
  isSelected: boolean;
}

interface AlertChoice {
  path: string;
  returnTo: string;
  options: AlertOption[];
}

function listUnmutedOptions(item: ItemDetails): AlertOption[] {
  const { category, isMuted, alertMode } = item;
  if (!isMarkedByEpisode(item)) {
    const hint =
      category === 'event' ? 'On the morning of the event.' : 'On the morning it comes out.';
    return [{ label: 'On', hint, fields: { isMuted: false }, isSelected: !isMuted }];
  }
  return ALERT_MODES.map((mode) => ({
    label: ALERT_MODE_LABELS[mode],
    hint: ALERT_MODE_HINTS[mode],
    fields: { isMuted: false, alertMode: mode },
    isSelected: !isMuted && mode === alertMode,
  }));
}

/** Returns null unless the user follows `item` or one of its creators. */
export function createAlertChoice(item: ItemDetails): AlertChoice | null {
  if (!item.isFollowed && !item.creators.some(({ isFollowed }) => isFollowed)) return null;
  return {
    path: `/titles/${item.id}/alerts`,
    returnTo: `/titles/${item.id}#alerts`,
    options: [
      ...listUnmutedOptions(item),
      {
        label: 'Off',
        hint: 'It stays on your lists.',
        fields: { isMuted: true },
        isSelected: item.isMuted,
      },
    ],
  };
}
