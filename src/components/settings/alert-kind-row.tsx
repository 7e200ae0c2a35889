import type { ReactElement } from 'react';

import { ToggleRow } from '@/components/ui/settings-row';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/use-current-user';
import type { SwitchableAlertKind } from '@/lib/api/generated';

interface AlertKindRowProps {
  kind: SwitchableAlertKind;
  label: string;
  description?: string;
}

export function AlertKindRow({ kind, ...labelProps }: AlertKindRowProps): ReactElement {
  const { alertKinds } = useCurrentUser();
  const updatePreferences = useUpdatePreferences();

  function setEnabled(isEnabled: boolean): void {
    const otherKinds = alertKinds.filter((alertKind) => alertKind !== kind);
    updatePreferences({ alertKinds: isEnabled ? [...otherKinds, kind] : otherKinds });
  }

  return <ToggleRow {...labelProps} isChecked={alertKinds.includes(kind)} onChange={setEnabled} />;
}
