import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { SettingsRow } from '@/components/ui/settings-row';
import { APP_URL_PREFIX } from '@/lib/runtime/app-link';

import { DevSection, type DevSectionProps } from './dev-section';

export function MailSection({ controls }: DevSectionProps): ReactElement {
  const { browser, serverUrl } = controls.runtime.services;
  const openLink = useMutation({
    async mutationFn() {
      const token = await controls.devServer.findEmailedSignInToken();
      if (!token) throw new Error('The inbox has no sign-in link.');
      controls.setMenuOpen(false);
      controls.fakes.incomingLinks.openUrl(`${APP_URL_PREFIX}sign-in?token=${token}`);
    },
  });

  return (
    <DevSection title="Mail" error={openLink.error}>
      <SettingsRow icon="link" label="Open the latest sign-in link" onPress={openLink.mutate} />
      <SettingsRow
        icon="email"
        label="Open the inbox"
        onPress={() => browser.openUrl(`${serverUrl}/dev/mail`)}
      />
    </DevSection>
  );
}
