import type { ReactElement } from 'react';

import { LockedRow } from '@/components/billing/locked-row';
import { ToggleRow } from '@/components/ui/settings-row';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/queries/use-current-user';
import type { SwitchableAlertKind } from '@/lib/api/generated';

import { TimedAlertRow } from './timed-alert-row';

interface AlertKindRowProps {
  kind: SwitchableAlertKind;
  label: string;
  description?: string;
  isPaid?: boolean;
}

export function AlertKindRow({ kind, isPaid, ...labelProps }: AlertKindRowProps): ReactElement {
  const { alertKinds, plan } = useCurrentUser();
  const updatePreferences = useUpdatePreferences();

  function setEnabled(isEnabled: boolean): void {
    updatePreferences({ alertKindChanges: { [kind]: isEnabled } });
  }

  const rowProps = { ...labelProps, isChecked: alertKinds.includes(kind), onChange: setEnabled };
  if (plan === 'paid') return <TimedAlertRow kind={kind} {...rowProps} />;
  return isPaid ? <LockedRow label={labelProps.label} /> : <ToggleRow {...rowProps} />;
}
