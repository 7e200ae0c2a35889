import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { useHasLargeText } from '@/hooks/use-layout';

import { Button, type Action } from './button';
import { Text } from './text';

export interface SectionHeaderProps {
  title: string;
  description?: string;
  action?: Action;
}

/** Includes the space above the section and below its heading. */
export function SectionHeader({ title, description, action }: SectionHeaderProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const button = action && (
    <Button
      variant="plain"
      size="small"
      justifyContent={hasLargeText ? 'flex-start' : 'flex-end'}
      {...action}
    />
  );

  return (
    <XStack alignItems="flex-start" gap="md">
      <YStack flex={1} gap={2} paddingTop="xl" paddingBottom="md">
        <Text variant="section" role="heading">
          {title}
        </Text>
        {description ? <Text variant="meta">{description}</Text> : null}
        {button && hasLargeText && <View alignItems="flex-start">{button}</View>}
      </YStack>
      {button && !hasLargeText && (
        <View maxWidth="50%" paddingTop={13}>
          {button}
        </View>
      )}
    </XStack>
  );
}
