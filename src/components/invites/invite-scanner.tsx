import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/icons/icon';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-runtime';
import { parseAppLink } from '@/lib/runtime/app-link';
import { showErrorToast } from '@/lib/toast';

// Keeps the whole preview on screen in landscape.
const MAX_HEIGHT_RATIO = 0.65;

interface InviteScannerProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  /** Called at most once. */
  onInvite: (token: string) => void;
  onError: () => void;
}

export function InviteScanner({ isActive, onInvite, onError }: InviteScannerProps): ReactElement {
  const { camera, serverUrl } = useServices();
  const maxSize = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const hasInviteRef = useRef(false);
  const rejectedTextsRef = useRef(new Set<string>());

  function handleScan(text: string): void {
    if (hasInviteRef.current || rejectedTextsRef.current.has(text)) return;

    const link = parseAppLink(text, serverUrl);
    if (link?.kind === 'invite') {
      hasInviteRef.current = true;
      onInvite(link.token);
    } else {
      rejectedTextsRef.current.add(text);
      showErrorToast('That code isn’t a Morrow invite.');
    }
  }

  return (
    <YStack gap="xl" paddingBottom="xl">
      <View width="100%" maxWidth={maxSize} alignSelf="center">
        <View
          position="relative"
          aspectRatio={1}
          alignItems="center"
          justifyContent="center"
          overflow="hidden"
          borderRadius="xl"
          backgroundColor="surface"
        >
          <Icon name="scan" size={72} color="control" />
          {isActive && <camera.QrScanner onScan={handleScan} onError={onError} />}
        </View>
      </View>
      <YStack gap={6}>
        <Text variant="section" textAlign="center">
          {isActive ? 'Point at your friend’s code' : 'Starting the camera'}
        </Text>
        <Text color="textMuted" textAlign="center">
          They’ll find it in Friends, under Show QR.
        </Text>
      </YStack>
    </YStack>
  );
}
