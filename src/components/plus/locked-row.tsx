import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PlusChip } from '@/components/ui/chip';
import { SettingsRow } from '@/components/ui/settings-row';

interface LockedRowProps {
  label: string;
}

/** A row for a feature of the paid plan, as a free user sees it. It opens the Paywall. */
export function LockedRow({ label }: LockedRowProps): ReactElement {
  const { navigate } = useNavigation();
  return <SettingsRow label={label} trailing={<PlusChip />} onPress={() => navigate('Paywall')} />;
}
