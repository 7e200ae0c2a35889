import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SettingsRow } from '@/components/ui/settings-row';
import { useSignOut } from '@/hooks/use-sign-in';
import { useUnsyncedWarning } from '@/hooks/use-unsynced-warning';

export function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  const unsyncedWarning = useUnsyncedWarning();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SettingsRow
        icon="signOut"
        label="Sign out"
        isDestructive
        trailing={null}
        onPress={unsyncedWarning ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Sign out?"
        description={unsyncedWarning ?? 'Everything has now synced.'}
        confirmLabel={unsyncedWarning ? 'Sign out anyway' : 'Sign out'}
        isDestructive
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
