import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { FriendsButton } from '@/components/friends/friends-button';
import { AvatarButton } from '@/components/ui/avatar';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCurrentUser } from '@/hooks/queries/use-current-user';

interface TabHeaderProps {
  title: string;
  overline?: string;
  /** Buttons before the ones that every tab has. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, children }: TabHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { displayName, email } = useCurrentUser();

  return (
    <ScreenHeader title={title} overline={overline} hasBackButton={false}>
      {children}
      <FriendsButton />
      <AvatarButton
        name={displayName ?? email}
        accessibilityLabel="Account"
        onPress={() => navigation.navigate('Account')}
      />
    </ScreenHeader>
  );
}
