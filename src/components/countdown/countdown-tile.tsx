import { useState, type ReactElement } from 'react';

import { DetailsAction } from '@/components/details/details-action';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useDateContext, useNow } from '@/hooks/use-clock';
import { useCountdown, useSetCountdown } from './use-countdown';
import type { ItemDetails } from '@/lib/api/generated';
import { getUnavailableReason } from '@/lib/countdown/countdown';
import { playConfirmationHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';

interface CountdownTileProps {
  item: ItemDetails;
}

export function CountdownTile({ item }: CountdownTileProps): ReactElement {
  const pinnedRelease = useCountdown()?.release;
  const { mutate: setCountdown, isPending, variables: requestedItemId } = useSetCountdown();
  const unavailableReason = getUnavailableReason(item, useNow(), useDateContext());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPinned = (isPending ? requestedItemId : pinnedRelease?.itemId) === item.id;

  const pinItem = (): void => {
    const message = pinnedRelease
      ? `This replaces ${pinnedRelease.title} as your countdown`
      : 'Added to My Brief and your widgets';
    playConfirmationHaptic();
    setCountdown(item.id, { onSuccess: () => showToast(message) });
  };

  const handlePress = (): void => {
    if (isPinned) setCountdown(null);
    else if (unavailableReason) setIsSheetOpen(true);
    else pinItem();
  };

  return (
    <>
      <DetailsAction
        icon="timer"
        label="Countdown"
        accessibilityLabel="Live countdown"
        isSelected={isPinned}
        onPress={handlePress}
      />
      <Sheet
        title="No countdown for this title"
        description={unavailableReason ?? undefined}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <Button label="OK" variant="secondary" onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}
