import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { PersonAvatar } from '@/components/people/person-avatar';
import { ROUND_TARGET_STYLE } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCurrentPerson } from '@/hooks/queries/use-current-user';

interface TabHeaderProps {
  title: string;
  overline?: string;
  /** Buttons before the Account button. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, children }: TabHeaderProps): ReactElement {
  const navigation = useNavigation();
  const currentPerson = useCurrentPerson();

  return (
    <ScreenHeader title={title} overline={overline} hasBackButton={false}>
      {children}
      <Pressable
        accessibilityLabel="Account"
        onPress={() => navigation.navigate('Account')}
        style={ROUND_TARGET_STYLE}
      >
        <PersonAvatar person={currentPerson} />
      </Pressable>
    </ScreenHeader>
  );
}
