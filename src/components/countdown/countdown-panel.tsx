import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Panel } from '@/components/ui/panel';
import { useToday } from '@/hooks/use-clock';
import { useSetCountdown, type ActiveCountdown } from './use-countdown';
import { formatImminentDay } from '@/lib/format/dates';

import { CountdownDigits } from './countdown-digits';

interface CountdownPanelProps {
  countdown: ActiveCountdown;
  /** The heading above the digits. */
  children: ReactNode;
}

export function CountdownPanel({ countdown, children }: CountdownPanelProps): ReactElement {
  const { release, endsAt } = countdown;
  const today = useToday();
  const { mutate: setCountdown, isPending } = useSetCountdown();
  const isImminent = release.date !== null && formatImminentDay(release.date, today) !== null;

  return (
    <Panel padding="md">
      <XStack alignItems="center" gap="sm">
        <View flex={1}>{children}</View>
        <IconButton
          icon="close"
          size={32}
          color="textMuted"
          accessibilityLabel="Remove countdown"
          isDisabled={isPending}
          onPress={() => setCountdown(null)}
        />
      </XStack>
      <CountdownDigits endsAt={endsAt} color={isImminent ? 'amberText' : 'text'} />
    </Panel>
  );
}
