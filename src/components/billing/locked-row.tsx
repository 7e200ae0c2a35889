import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/icons/icon';
import { PaidPlanChip } from '@/components/ui/chip';
import { SettingsRow } from '@/components/ui/settings-row';

interface LockedRowProps {
  label: string;
  description?: string;
  icon?: IconName;
}

/** A row for a feature of the paid plan, as a free user sees it. It opens the Paywall. */
export function LockedRow(labelProps: LockedRowProps): ReactElement {
  const { navigate } = useNavigation();
  return (
    <SettingsRow {...labelProps} trailing={<PaidPlanChip />} onPress={() => navigate('Paywall')} />
  );
}
