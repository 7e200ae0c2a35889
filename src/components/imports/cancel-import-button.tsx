import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmMutationSheet } from '@/components/ui/confirm-mutation-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useImportCommand } from '@/hooks/queries/use-import-mutations';

const LABEL = 'Cancel import';

interface CancelImportButtonProps {
  importId: string;
  /** Draws only an icon, for a header. */
  isCompact?: boolean;
}

export function CancelImportButton({
  importId,
  isCompact = false,
}: CancelImportButtonProps): ReactElement {
  const mutation = useImportCommand(importId, 'cancel');
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);

  return (
    <>
      {isCompact ? (
        <IconButton icon="trash" accessibilityLabel={LABEL} onPress={openSheet} />
      ) : (
        <Button variant="secondary" label={LABEL} onPress={openSheet} />
      )}
      <ConfirmMutationSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Discard this import?"
        description="Nothing has been added yet. The matches and your choices are lost."
        confirmLabel="Discard import"
        isDestructive
        mutation={mutation}
      />
    </>
  );
}
