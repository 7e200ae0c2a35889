import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icons/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/metrics';

export interface Feature {
  icon: IconName;
  label: string;
}

interface FeatureListProps {
  title: string;
  message?: string;
  features: Feature[];
}

export function FeatureList({ title, message, features }: FeatureListProps): ReactElement {
  useAnnouncement(title);

  return (
    <YStack gap={14} paddingTop="sm" paddingBottom="xl">
      <YStack gap={6}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </Text>
        {message ? <Text color="textMuted">{message}</Text> : null}
      </YStack>
      <YStack gap={9}>
        {features.map(({ icon, label }) => (
          <XStack key={label} alignItems="center" gap="md">
            <Icon name={icon} color="accent" />
            <Text flex={1}>{label}</Text>
          </XStack>
        ))}
      </YStack>
    </YStack>
  );
}
