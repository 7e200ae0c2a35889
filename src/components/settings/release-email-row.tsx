import type { ReactElement } from 'react';

import { ToggleRow } from '@/components/ui/settings-row';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/queries/use-current-user';

export function ReleaseEmailRow(): ReactElement {
  const { alertKinds, isReleaseEmailEnabled } = useCurrentUser();
  const updatePreferences = useUpdatePreferences();
  const hasReleaseAlerts = alertKinds.includes('release');

  return (
    <ToggleRow
      label="Release emails"
      description="If your phone can’t alert you"
      isChecked={hasReleaseAlerts && isReleaseEmailEnabled}
      isDisabled={!hasReleaseAlerts}
      onChange={(isEnabled) => updatePreferences({ isReleaseEmailEnabled: isEnabled })}
    />
  );
}
