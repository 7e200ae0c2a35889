import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/icons/icon';

import { Button, type Action } from './button';
import { IconCircle } from './icon-circle';
import { Panel } from './panel';
import { Text } from './text';

interface SectionNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

/** The empty or denied state of one section of a screen. */
export function SectionNotice({ icon, title, message, action }: SectionNoticeProps): ReactElement {
  return (
    <Panel>
      <XStack alignItems="center" gap="md">
        <IconCircle icon={icon} color="accent" />
        <YStack flex={1} gap={2}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="meta">{message}</Text>
        </YStack>
      </XStack>
      {action && <Button variant="secondary" {...action} />}
    </Panel>
  );
}
