import type { ReactElement } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { Button, type Action } from './button';
import { Text } from './text';

export interface SectionHeaderProps {
  title: string;
  description?: string;
  action?: Action;
}

/** Includes the space above the section and below its heading. */
export function SectionHeader({ title, description, action }: SectionHeaderProps): ReactElement {
  return (
    <XStack alignItems="flex-start" gap="md">
      <YStack flex={1} gap={2} paddingTop="xl" paddingBottom="md">
        <Text variant="section" role="heading">
          {title}
        </Text>
        {description ? <Text variant="meta">{description}</Text> : null}
      </YStack>
      {action && (
        <View maxWidth="50%" paddingTop={13}>
          <Button variant="plain" size="small" {...action} />
        </View>
      )}
    </XStack>
  );
}
