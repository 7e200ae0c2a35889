import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PaidPlanChip } from '@/components/ui/chip';
import { SettingsRow } from '@/components/ui/settings-row';
import { useCurrentUser } from '@/hooks/queries/use-current-user';

export function WeeklyBriefRow(): ReactElement {
  const { navigate } = useNavigation();
  const { plan } = useCurrentUser();
  return (
    <SettingsRow
      icon="brief"
      label="Weekly Brief"
      trailing={plan === 'free' ? <PaidPlanChip /> : undefined}
      onPress={() => navigate('WeeklyBrief')}
    />
  );
}
