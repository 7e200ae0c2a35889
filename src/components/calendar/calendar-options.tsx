import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { LockedRow } from '@/components/billing/locked-row';
import { ExportRow } from '@/components/settings/export-row';
import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/panel';
import { SectionNotice } from '@/components/ui/section-notice';
import { SettingsRow, ToggleRow } from '@/components/ui/settings-row';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { useSession } from '@/hooks/use-session';
import type { CalendarState } from '@/lib/calendar/calendar-sync';
import { formatCount } from '@/lib/format/text';

const SUBSCRIPTION_LABEL = 'Subscribe in any calendar';
const SYNC_LABEL = 'Calendar sync';
const EXPORT_LABEL = 'Export calendar';

function describeSync({ isEnabled, status, eventCount }: CalendarState): string {
  if (!isEnabled) return 'Adds a Morrow calendar to this phone';
  if (status === 'synced') return `${formatCount(eventCount, 'date')} in your Morrow calendar`;
  return status === 'pending' ? 'Adding your dates…' : 'Paused';
}

function CalendarControls(): ReactElement {
  const { navigate } = useNavigation();
  const { calendarSync, services } = useSession();
  const state = useStore(calendarSync.store);

  return (
    <YStack gap="sm">
      <RowGroup>
        <SettingsRow
          label={SUBSCRIPTION_LABEL}
          description="A private address that stays current"
          onPress={() => navigate('CalendarSubscription')}
        />
        <ToggleRow
          label={SYNC_LABEL}
          description={describeSync(state)}
          isChecked={state.isEnabled}
          onChange={calendarSync.setEnabled}
        />
        <ExportRow
          kind="calendar"
          label={EXPORT_LABEL}
          description="An .ics file for any calendar app"
        />
      </RowGroup>
      {state.isEnabled && state.status === 'denied' && (
        <SectionNotice
          icon="calendarCancel"
          title="Calendar access is off"
          message="Allow full access to sync, or export a file instead."
          action={{
            label: 'Open Settings',
            onPress: () =>
              services.deviceCalendar
                .openSystemSettings()
                .catch(services.errorReporter.reportError),
          }}
        />
      )}
      {state.status === 'failed' && (
        <Banner
          icon="warning"
          tone="danger"
          title="Couldn’t update your calendar"
          action={{ label: 'Try again', onPress: calendarSync.synchronize }}
        />
      )}
    </YStack>
  );
}

/** The ways to get release dates into another calendar. They are locked on the free plan. */
export function CalendarOptions(): ReactElement {
  if (useCurrentUser().plan === 'paid') return <CalendarControls />;
  return (
    <RowGroup>
      <LockedRow label={SUBSCRIPTION_LABEL} />
      <LockedRow label={SYNC_LABEL} />
      <LockedRow label={EXPORT_LABEL} />
    </RowGroup>
  );
}
