import type { ReactElement } from 'react';

import { AccountSection } from '@/components/settings/account-section';
import { AlertsSection } from '@/components/settings/alerts-section';
import { AppearanceSection } from '@/components/settings/appearance-section';
import { CalendarSection } from '@/components/settings/calendar-section';
import { EmailSection } from '@/components/settings/email-section';
import { EventsSection } from '@/components/settings/events-section';
import { FriendsSection } from '@/components/settings/friends-section';
import { OfflineSettingsBanner } from '@/components/settings/offline-settings-banner';
import { RegionSection } from '@/components/settings/region-section';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function SettingsScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <OfflineSettingsBanner />
      <AppearanceSection />
      <AlertsSection />
      <EmailSection />
      <EventsSection />
      <CalendarSection />
      <FriendsSection />
      <RegionSection />
      <AccountSection />
    </ScrollScreen>
  );
}
