import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { Sheet } from '@/components/ui/sheet';

import { HouseholdNameForm } from './household-name-form';
import { JoinCodeForm } from './join-code-form';

const VISIBILITY_NOTICE =
  'Members see each other’s shows and movies, except the ones you make private, and can add you to what they watch and mark it for you.';

/** Creates or joins a household. Its parent replaces it once the user has one. */
export function HouseholdSetup(): ReactElement {
  const [openSheet, setOpenSheet] = useState<'create' | 'join' | null>(null);
  const sheetProps = { description: VISIBILITY_NOTICE, onClose: () => setOpenSheet(null) };

  return (
    <>
      <EmptyState
        artwork={<FannedCovers covers={['cafeManana', 'goodNeighbors', 'theSaltLine']} />}
        title="Who watches what?"
        message="Sort your shows and movies with the people you live with. One of you marks an episode and everyone watching is caught up."
      />
      <YStack width="100%" maxWidth={320} alignSelf="center" gap="sm" paddingTop="xl">
        <Button label="Create a household" onPress={() => setOpenSheet('create')} />
        <Button label="Join with a code" variant="secondary" onPress={() => setOpenSheet('join')} />
      </YStack>
      <Sheet {...sheetProps} isOpen={openSheet === 'create'} title="Create a household">
        <HouseholdNameForm />
      </Sheet>
      <Sheet {...sheetProps} isOpen={openSheet === 'join'} title="Join a household">
        <JoinCodeForm />
      </Sheet>
    </>
  );
}
