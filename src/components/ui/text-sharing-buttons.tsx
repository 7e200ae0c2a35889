import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { useTextSharing } from '@/hooks/use-text-sharing';

import { Button, type ButtonVariant } from './button';

interface TextSharingButtonsProps {
  /** Names `text` for screen readers and in toasts. */
  label: 'Link' | 'Address';
  text: string;
  /** What Send passes to the share sheet. Defaults to `text`. */
  message?: string;
  sendVariant?: ButtonVariant;
}

export function TextSharingButtons({
  label,
  text,
  message = text,
  sendVariant = 'secondary',
}: TextSharingButtonsProps): ReactElement {
  const { copyText, shareText } = useTextSharing(label);
  const noun = label.toLowerCase();

  return (
    <XStack gap="sm">
      <Button
        label="Send"
        icon="share"
        variant={sendVariant}
        flex={1}
        accessibilityLabel={`Send ${noun}`}
        onPress={() => shareText(message)}
      />
      <Button
        label="Copy"
        icon="copy"
        variant="secondary"
        flex={1}
        accessibilityLabel={`Copy ${noun}`}
        onPress={() => copyText(text)}
      />
    </XStack>
  );
}
