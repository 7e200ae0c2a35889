import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { IncomingInviteSheet } from '@/components/invites/incoming-invite-sheet';
import { ItemActionsProvider } from '@/components/item-actions/item-actions-provider';
import { FailedEntriesLayout } from '@/components/offline/failed-entries-layout';
import { OfflineEffects } from '@/components/offline/offline-effects';
import { HouseholdMembersProvider } from '@/components/providers/household-members-provider';
import { SwitchAccountSheet } from '@/components/sign-in/switch-account-sheet';
import { SheetProvider } from '@/components/ui/sheet-provider';
import { useUserSelection } from '@/hooks/queries/use-current-user';
import { useImportPolling } from '@/hooks/queries/use-imports';
import { useOpenedSignInLink } from '@/hooks/queries/use-sign-in';
import { DisplayNameScreen } from '@/screens/sign-in/display-name-screen';

import { usePendingLink } from './linking';
import { NAVIGATION_THEMES } from './navigation-themes';
import { RootNavigator } from './root-navigator';

export function SignedInApp(): ReactElement {
  const theme = useUserSelection((user) => user.theme);
  const hasDisplayName = useUserSelection((user) => user.displayName !== null);
  const hasSignInLink = useOpenedSignInLink() !== null;
  const navigationRef = useNavigationContainerRef();
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);

  usePendingLink(isNavigatorReady ? navigationRef : null);
  useImportPolling();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEMES[theme]}
      onReady={() => setIsNavigatorReady(true)}
    >
      <HouseholdMembersProvider>
        <SheetProvider>
          <FailedEntriesLayout>
            {hasDisplayName ? (
              <ItemActionsProvider>
                <RootNavigator />
              </ItemActionsProvider>
            ) : (
              <DisplayNameScreen />
            )}
          </FailedEntriesLayout>
          {hasDisplayName && !hasSignInLink && <IncomingInviteSheet />}
          <SwitchAccountSheet />
          <OfflineEffects />
        </SheetProvider>
      </HouseholdMembersProvider>
    </NavigationContainer>
  );
}
