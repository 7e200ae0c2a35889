import { useState, type ReactElement } from 'react';

import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';

import { HouseholdNameForm } from './household-name-form';

interface RenameRowProps {
  name: string;
  isOwner: boolean;
}

export function RenameRow({ name, isOwner }: RenameRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <SettingsRow
        icon="house"
        label="Name"
        value={name}
        onPress={isOwner ? () => setIsOpen(true) : undefined}
      />
      <Sheet isOpen={isOpen} title="Rename household" onClose={closeSheet}>
        <HouseholdNameForm currentName={name} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
