import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ThemeProvider } from '@/components/providers/theme-provider';
import { IconButton } from '@/components/ui/icon-button';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { RuntimeContext } from '@/hooks/use-runtime';
import { useSessionTheme } from '@/hooks/use-session';

import { AccountsSection } from './accounts-section';
import { CalendarSection } from './calendar-section';
import { CameraSection } from './camera-section';
import { ClockSection } from './clock-section';
import type { DevSectionProps } from './dev-section';
import { LocationSection } from './location-section';
import { MailSection } from './mail-section';
import { NetworkSection } from './network-section';
import { BillingSection } from './billing-section';
import { PushSection } from './push-section';
import { WidgetsSection } from './widgets-section';

// The menu reaches the server even while the app is offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

export function DevMenuScreen({ controls }: DevSectionProps): ReactElement {
  const { session } = useStore(controls.runtime.sessionManager.store);
  const themeName = useSessionTheme(session);
  const header = (
    <ScreenHeader title="Dev menu" hasBackButton={false}>
      <IconButton
        icon="close"
        accessibilityLabel="Close dev menu"
        onPress={() => controls.setMenuOpen(false)}
      />
    </ScreenHeader>
  );

  return (
    <RuntimeContext value={controls.runtime}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <ThemeProvider themeName={themeName}>
            <ScrollScreen header={header}>
              <AccountsSection controls={controls} />
              <MailSection controls={controls} />
              <ClockSection controls={controls} />
              <NetworkSection controls={controls} />
              <PushSection controls={controls} />
              <LocationSection controls={controls} />
              <CameraSection controls={controls} />
              <BillingSection controls={controls} />
              <CalendarSection controls={controls} />
              <WidgetsSection controls={controls} />
            </ScrollScreen>
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
