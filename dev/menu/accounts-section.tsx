import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { SettingsRow } from '@/components/ui/settings-row';

import { DevSection, type DevSectionProps } from './dev-section';

export function AccountsSection({ controls }: DevSectionProps): ReactElement {
  const accounts = useQuery({
    queryKey: ['accounts'],
    queryFn: () => controls.devServer.listAccounts(),
  });
  const signIn = useMutation({
    mutationFn: (email: string) => controls.signIn(email),
    onSuccess: () => controls.setMenuOpen(false),
  });

  return (
    <DevSection title="Sign in as" error={accounts.error ?? signIn.error}>
      {accounts.data?.map(({ email, displayName, description }) => (
        <SettingsRow
          key={email}
          leading={<Avatar name={displayName} />}
          label={displayName}
          description={description}
          isDisabled={signIn.isPending}
          onPress={() => signIn.mutate(email)}
        />
      ))}
    </DevSection>
  );
}
