import type { ReactElement, ReactNode } from 'react';

import { RowGroup } from '@/components/ui/panel';
import { SectionHeader, type SectionHeaderProps } from '@/components/ui/section-header';
import { SettingsRow } from '@/components/ui/settings-row';

import type { DevControls } from '../dev-controls';

export interface DevSectionProps {
  controls: DevControls;
}

interface DevSectionLayoutProps extends SectionHeaderProps {
  error?: Error | null;
  children: ReactNode;
}

export function DevSection({
  error,
  children,
  ...headerProps
}: DevSectionLayoutProps): ReactElement {
  return (
    <>
      <SectionHeader {...headerProps} />
      <RowGroup>
        {children}
        {error && <SettingsRow icon="warning" label={error.message} isDestructive />}
      </RowGroup>
    </>
  );
}
