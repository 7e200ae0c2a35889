import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { FloatingHeaderButton } from '@/components/details/floating-header';
import { FollowMenuRows } from '@/components/details/follow-controls';
import { Sheet } from '@/components/ui/sheet';
import type { CreatorDetails } from '@/lib/api/generated';

interface CreatorMenuProps {
  creator: CreatorDetails;
}

export function CreatorMenu({ creator }: CreatorMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <FloatingHeaderButton
        icon="more"
        accessibilityLabel="More options"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={creator.name}>
        <View>
          <FollowMenuRows target={creator} onClose={closeSheet} />
        </View>
      </Sheet>
    </>
  );
}
