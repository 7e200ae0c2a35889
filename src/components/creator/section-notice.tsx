import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { IconName } from '@/components/icons/icon';
import { Button, type Action } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon-circle';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';

interface SectionNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

/** The empty state of one section of the Creator page. */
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
