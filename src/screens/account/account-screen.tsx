import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { AccountLinks } from '@/components/account/account-links';
import { PlanPanel } from '@/components/account/plan-panel';
import { ProfilePanel } from '@/components/account/profile-panel';
import { SignOutRow } from '@/components/account/sign-out-row';
import { RowGroup } from '@/components/ui/panel';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function AccountScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Account" />}>
      <YStack gap="md">
        <ProfilePanel />
        <PlanPanel />
        <AccountLinks />
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      </YStack>
    </ScrollScreen>
  );
}
