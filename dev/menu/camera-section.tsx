import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SettingsRow, ToggleRow } from '@/components/ui/settings-row';

import { DevSection, type DevSectionProps } from './dev-section';

export function CameraSection({ controls }: DevSectionProps): ReactElement | null {
  const { camera } = controls.fakes;
  const { isPermissionDenied } = useStore(camera.store);
  const scanClipboard = useMutation({
    async mutationFn() {
      // The server's links name its LAN address, while the browser preview reaches it as localhost.
      const text = await getStringAsync();
      camera.emitScan(text.replace(/^http:\/\/[^/]+/, controls.runtime.services.serverUrl));
      controls.setMenuOpen(false);
    },
  });

  if (controls.runtime.services.camera !== camera) return null;
  return (
    <DevSection title="Camera" description="Open Scan QR first." error={scanClipboard.error}>
      <SettingsRow icon="scan" label="Scan the copied link" onPress={scanClipboard.mutate} />
      <ToggleRow
        icon="camera"
        label="Deny camera access"
        isChecked={isPermissionDenied}
        onChange={(isDenied) => camera.setPermissionDenied(isDenied)}
      />
    </DevSection>
  );
}
