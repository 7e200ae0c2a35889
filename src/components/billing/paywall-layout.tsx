import { View } from '@tamagui/core';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { FannedCovers } from '@/components/ui/fanned-covers';
import { IconButton } from '@/components/ui/icon-button';
import { ScrollScreen } from '@/components/ui/screen';
import { useHasLargeText } from '@/hooks/use-layout';

/** The narrowest window in which the Close button fits beside the artwork. */
const FLOATING_BUTTON_MIN_WIDTH = 390;

interface PaywallLayoutProps {
  onClose: () => void;
  children: ReactNode;
}

export function PaywallLayout({ onClose, children }: PaywallLayoutProps): ReactElement {
  const { width } = useWindowDimensions();
  // Large text scrolls, and would pass under a floating button.
  const isButtonFloating = !useHasLargeText() && width >= FLOATING_BUTTON_MIN_WIDTH;

  const header = (
    <View
      position={isButtonFloating ? 'absolute' : 'relative'}
      right={0}
      zIndex={1}
      alignSelf="flex-end"
      paddingVertical="sm"
      paddingRight="lg"
    >
      <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
    </View>
  );
  return (
    <ScrollScreen header={header}>
      <View paddingTop={isButtonFloating ? 'xl' : 0} paddingBottom="md">
        <FannedCovers covers={['nightDesk', 'perihelion', 'sandsOfIshkar']} />
      </View>
      {children}
    </ScrollScreen>
  );
}
