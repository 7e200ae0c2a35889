import type { ReactElement } from 'react';

import { ToggleRow } from '@/components/ui/settings-row';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/queries/use-current-user';
import { EMAILED_ALERT_KINDS } from '@/lib/api/generated/constants.gen';

export function ReleaseEmailRow(): ReactElement {
  const { alertKinds, isReleaseEmailEnabled } = useCurrentUser();
  const updatePreferences = useUpdatePreferences();
  const hasEmailedKind = EMAILED_ALERT_KINDS.some((kind) => alertKinds.includes(kind));

  return (
    <ToggleRow
      label="Release emails"
      description="If your phone can’t alert you"
      isChecked={hasEmailedKind && isReleaseEmailEnabled}
      isDisabled={!hasEmailedKind}
      onChange={(isEnabled) => updatePreferences({ isReleaseEmailEnabled: isEnabled })}
    />
  );
}
