import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { IconName } from '@/components/icons/icon';

import { Button, type Action } from './button';
import { IconCircle } from './icon-circle';
import { Text } from './text';

// At font scale 1.
const TEXT_MAX_WIDTH = 320;

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Used instead of `icon`. */
  artwork?: ReactNode;
  action?: Action;
  secondaryAction?: Action;
  /** Leaves less space above, for a state that other content follows. */
  isCompact?: boolean;
}

export function EmptyState({
  title,
  message,
  icon,
  artwork,
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <YStack alignItems="center" gap="lg" paddingHorizontal="lg" paddingTop={isCompact ? 'lg' : 48}>
      {artwork ?? <IconCircle icon={icon} size={72} color="accent" />}
      <YStack maxWidth={TEXT_MAX_WIDTH * fontScale} gap={6}>
        <Text variant="section" role="heading" textAlign="center">
          {title}
        </Text>
        <Text color="textMuted" textAlign="center">
          {message}
        </Text>
      </YStack>
      {action && (
        <YStack minWidth={224} gap="xs" paddingTop="xs">
          <Button {...action} />
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </YStack>
      )}
    </YStack>
  );
}
