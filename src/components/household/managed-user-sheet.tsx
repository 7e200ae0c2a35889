import { useState, type ReactElement } from 'react';

import { PersonAvatar } from '@/components/people/person-avatar';
import { Button } from '@/components/ui/button';
import { ConfirmMutationSheet } from '@/components/ui/confirm-mutation-sheet';
import { Sheet } from '@/components/ui/sheet';
import { useRemoveManagedUser } from '@/hooks/queries/use-household';
import type { Person } from '@/lib/api/generated';

import { ManagedUserForm } from './managed-user-form';

interface ManagedUserSheetProps {
  managedUser: Person;
  isOpen: boolean;
  onClose: () => void;
}

export function ManagedUserSheet({
  managedUser,
  isOpen,
  onClose,
}: ManagedUserSheetProps): ReactElement {
  const [isRemoving, setIsRemoving] = useState(false);
  const removal = useRemoveManagedUser(managedUser.id);

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={managedUser.displayName}
        description="A profile. Only your household sees it."
        leading={<PersonAvatar person={managedUser} />}
        onClose={onClose}
      >
        <ManagedUserForm key={managedUser.id} managedUser={managedUser} onSaved={onClose} />
        <Button
          label="Remove profile"
          variant="danger"
          onPress={() => {
            onClose();
            setIsRemoving(true);
          }}
        />
      </Sheet>
      <ConfirmMutationSheet
        isOpen={isRemoving}
        title={`Remove ${managedUser.displayName}?`}
        description="Everything marked for this profile is deleted. This cannot be undone."
        confirmLabel="Remove"
        isDestructive
        mutation={removal}
        onClose={() => setIsRemoving(false)}
      />
    </>
  );
}
