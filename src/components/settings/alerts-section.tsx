import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';

import { AlertKindRow } from './alert-kind-row';
import { AlertTimeRow } from './alert-time-row';

export function AlertsSection(): ReactElement {
  return (
    <>
      <SectionHeader title="Alerts" />
      <RowGroup>
        <AlertTimeRow />
        <AlertKindRow kind="release" label="Release day" />
        <AlertKindRow
          kind="did_you_watch"
          label="Did You Watch?"
          description="The morning after an episode"
        />
      </RowGroup>
    </>
  );
}
