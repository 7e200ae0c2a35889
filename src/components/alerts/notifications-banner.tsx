import { View, type ViewProps } from '@tamagui/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { useSession } from '@/hooks/use-session';

type NotificationsBannerProps = Pick<ViewProps, 'marginTop' | 'marginBottom'>;

export function NotificationsBanner(marginProps: NotificationsBannerProps): ReactElement | null {
  const { alertSync, services } = useSession();
  const { alertKinds, isReleaseEmailEnabled } = useCurrentUser();
  const isDenied = useStore(alertSync.store, (state) => state.permission === 'denied');
  if (!isDenied || alertKinds.length === 0) return null;

  const hasReleaseEmails = isReleaseEmailEnabled && alertKinds.includes('release');
  const openSystemSettings = (): void => {
    services.pushGateway.openSystemSettings().catch(services.errorReporter.reportError);
  };
  return (
    <View {...marginProps}>
      <Banner
        icon="bellOff"
        title="Notifications are off"
        message={
          hasReleaseEmails ? 'Release alerts still come by email.' : 'Release emails are off too.'
        }
        action={{ label: 'Turn on', onPress: openSystemSettings }}
      />
    </View>
  );
}
