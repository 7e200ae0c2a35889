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

const SUBSCRIPTION_TEXT = {
  label: 'Subscribe in any calendar',
  description: 'A private address that stays current',
};
const SYNC_TEXT = { label: 'Calendar sync', description: 'Adds a Morrow calendar to this phone' };
const EXPORT_TEXT = { label: 'Export calendar', description: 'An .ics file for any calendar app' };

function describeSync({ isEnabled, status, eventCount }: CalendarState): string {
  if (!isEnabled) return SYNC_TEXT.description;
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
        <SettingsRow {...SUBSCRIPTION_TEXT} onPress={() => navigate('CalendarSubscription')} />
        <ToggleRow
          label={SYNC_TEXT.label}
          description={describeSync(state)}
          isChecked={state.isEnabled}
          onChange={calendarSync.setEnabled}
        />
        <ExportRow kind="calendar" {...EXPORT_TEXT} />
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
      <LockedRow {...SUBSCRIPTION_TEXT} />
      <LockedRow {...SYNC_TEXT} />
      <LockedRow {...EXPORT_TEXT} />
    </RowGroup>
  );
}
