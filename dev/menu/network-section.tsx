import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ToggleRow } from '@/components/ui/settings-row';

import { DevSection, type DevSectionProps } from './dev-section';

export function NetworkSection({ controls }: DevSectionProps): ReactElement {
  const { connectivity } = controls.fakes;
  const { isOnline } = useStore(connectivity.store);
  return (
    <DevSection title="Network" description={controls.runtime.services.serverUrl}>
      <ToggleRow
        icon="offline"
        label="Go offline"
        isChecked={!isOnline}
        onChange={(isOffline) => connectivity.setOnline(!isOffline)}
      />
    </DevSection>
  );
}
