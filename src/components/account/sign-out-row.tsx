import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SettingsRow } from '@/components/ui/settings-row';
import { useSignOut } from '@/hooks/queries/use-sign-in';
import { useUnsyncedWarning } from '@/hooks/use-mutation-queue';

const CONSEQUENCE =
  'Alerts and widgets stop on this phone. Your list stays in your account for when you sign back in.';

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
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Sign out?"
        description={unsyncedWarning ?? CONSEQUENCE}
        confirmLabel={unsyncedWarning ? 'Sign out anyway' : 'Sign out of Morrow'}
        isDestructive
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
