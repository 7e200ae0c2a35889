import type { ReactElement } from 'react';

import { NotificationsBanner } from '@/components/alerts/notifications-banner';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';

import { AlertKindRow } from './alert-kind-row';
import { AlertTimeRow } from './alert-time-row';
import { ExactAlarmRow } from './exact-alarm-row';
import { ReleaseEmailRow } from './release-email-row';

export function AlertsSection(): ReactElement {
  return (
    <>
      <SectionHeader title="Alerts" />
      <NotificationsBanner marginBottom="sm" />
      <RowGroup>
        <AlertTimeRow />
        <ExactAlarmRow />
        <AlertKindRow kind="release" label="Release day" />
        <ReleaseEmailRow />
        <AlertKindRow
          kind="did_you_watch"
          label="Did You Watch?"
          description="The morning after an episode"
        />
        <AlertKindRow isPaid kind="delay" label="Delays" description="When a date moves later" />
        <AlertKindRow
          isPaid
          kind="tickets"
          label="Tickets on sale"
          description="Before the sale opens"
        />
        <AlertKindRow isPaid kind="trailer" label="Trailers" description="When a new one is out" />
        <AlertKindRow isPaid kind="weekly_brief" label="Weekly Brief" description="On Mondays" />
      </RowGroup>
    </>
  );
}
