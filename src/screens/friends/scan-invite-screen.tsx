import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { InviteScanner } from '@/components/invites/invite-scanner';
import { LinkInviteSheet } from '@/components/invites/link-invite-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCameraStatus } from '@/components/invites/use-camera-status';
import { useRuntime } from '@/hooks/use-runtime';
import { playConfirmationHaptic } from '@/lib/haptics';
import type { RootScreenProps } from '@/navigation/types';

export function ScanInviteScreen({ navigation }: RootScreenProps<'ScanInvite'>): ReactElement {
  const { linkInbox, services } = useRuntime();
  const { status, markUnavailable, restartCamera } = useCameraStatus();
  const isFocused = useIsFocused();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const linkAction = { label: 'Invite by link instead', onPress: () => setIsLinkSheetOpen(true) };

  function openInvite(token: string): void {
    playConfirmationHaptic();
    navigation.goBack();
    void linkInbox.openInvite(token);
  }

  function openSystemSettings(): void {
    services.camera.openSystemSettings().catch(services.errorReporter.reportError);
  }

  function renderContent(): ReactElement {
    if (status === 'denied') {
      return (
        <EmptyState
          icon="camera"
          title="Camera access is off"
          message="Morrow uses the camera only to read a friend’s invite code."
          action={linkAction}
          secondaryAction={{ label: 'Open Settings', onPress: openSystemSettings }}
        />
      );
    }
    if (status === 'unavailable') {
      return (
        <EmptyState
          icon="warning"
          title="Couldn’t start the camera"
          message="Another app may be using it."
          action={{ label: 'Try again', onPress: restartCamera }}
          secondaryAction={linkAction}
        />
      );
    }
    return (
      <>
        <InviteScanner
          isActive={status === 'granted' && isFocused}
          onInvite={openInvite}
          onError={markUnavailable}
        />
        <Button variant="secondary" icon="link" {...linkAction} />
      </>
    );
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Scan QR" />}>
      {renderContent()}
      <LinkInviteSheet isOpen={isLinkSheetOpen} onClose={() => setIsLinkSheetOpen(false)} />
    </ScrollScreen>
  );
}
