import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/metrics';

interface SignInHeadingProps {
  title: string;
  /** The sentence below `title`. */
  children: ReactNode;
}

export function SignInHeading({ title, children }: SignInHeadingProps): ReactElement {
  useAnnouncement(title);

  return (
    <YStack gap="md" paddingBottom="md">
      <Text
        variant="title"
        role="heading"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={{ fontSize: 32, lineHeight: 36 }}
      >
        {title}
      </Text>
      <Text variant="rowLabel" font="regular" color="textMuted">
        {children}
      </Text>
    </YStack>
  );
}
