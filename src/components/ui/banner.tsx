import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icons/icon';
import { useAnnouncement } from './use-announcement';
import { useHasLargeText } from '@/hooks/use-layout';

import { Button, type Action } from './button';
import { Text } from './text';

interface BannerProps {
  icon: IconName;
  title: string;
  /** Follows the title on the same line when it fits, otherwise on the next. */
  message?: string;
  tone?: 'neutral' | 'danger';
  action?: Action;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
}: BannerProps): ReactElement {
  useAnnouncement(tone === 'danger' ? `${title}. ${message ?? ''}` : null);
  const hasLargeText = useHasLargeText();
  const button = action && <Button variant="plain" size="small" {...action} />;

  return (
    <XStack
      alignItems="center"
      gap={10}
      paddingHorizontal={14}
      borderRadius="lg"
      backgroundColor="surfaceRaised"
    >
      <Icon name={icon} size={18} color={tone === 'danger' ? 'danger' : 'textMuted'} />
      <XStack
        flex={1}
        flexWrap="wrap"
        alignItems="center"
        columnGap="sm"
        rowGap={2}
        paddingVertical={11}
      >
        <Text variant="label" flexShrink={1}>
          {title}
        </Text>
        {message ? (
          <Text variant="meta" flexShrink={1}>
            {message}
          </Text>
        ) : null}
        {button && hasLargeText && (
          <View width="100%" alignItems="flex-start">
            {button}
          </View>
        )}
      </XStack>
      {button && !hasLargeText && <View maxWidth="50%">{button}</View>}
    </XStack>
  );
}
