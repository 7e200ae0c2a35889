import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useItem } from '@/hooks/queries/use-item';
import { useFollowActions } from '@/hooks/use-follow-actions';
import type { ItemDetails } from '@/lib/api/generated';

interface AlertToggleProps {
  item: ItemDetails;
}

function AlertToggle({ item }: AlertToggleProps): ReactElement {
  const { followTarget, setOptions } = useFollowActions(item);
  const isEnabled = item.isFollowed && !item.isMuted && item.alertMode === 'season_complete';

  function handlePress(): void {
    if (!item.isFollowed) followTarget();
    setOptions({ isMuted: false, alertMode: isEnabled ? 'episodes' : 'season_complete' });
  }

  return (
    <Button
      variant="secondary"
      icon={isEnabled ? 'check' : 'bell'}
      label={isEnabled ? 'We’ll tell you when it’s complete' : 'Remind me when it’s complete'}
      onPress={handlePress}
    />
  );
}

interface SeasonAlertButtonProps {
  itemId: string;
}

/** Switches a show's "season is complete" alert. It first follows a show of another household member. */
export function SeasonAlertButton({ itemId }: SeasonAlertButtonProps): ReactElement | null {
  const { item } = useItem(itemId);
  return item ? <AlertToggle item={item} /> : null;
}
