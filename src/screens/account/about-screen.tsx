import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { CreditRow } from '@/components/account/credit-row';
import { Icon } from '@/components/icons/icon';
import { Logo } from '@/components/ui/logo';
import { RowGroup } from '@/components/ui/panel';
import { RowGroupPlaceholder } from '@/components/ui/row-group-placeholder';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { SettingsRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import { useCredits } from '@/hooks/queries/use-credits';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useServices } from '@/hooks/use-runtime';

const EXTERNAL_LINK_ICON = <Icon name="externalLink" size={16} color="textMuted" />;

export function AboutScreen(): ReactElement {
  const { appVersion, serverUrl } = useServices();
  const credits = useCredits();
  const openUrl = useOpenUrl();

  return (
    <ScrollScreen header={<ScreenHeader title="About" />}>
      <YStack alignItems="center" gap="xs" paddingTop="md" paddingBottom={28}>
        <Logo size={72} />
        <Text variant="title">Morrow</Text>
        <Text variant="meta" selectable>{`Version ${appVersion}`}</Text>
      </YStack>
      <RowGroup>
        <SettingsRow
          icon="eyeOff"
          label="Privacy"
          trailing={EXTERNAL_LINK_ICON}
          onPress={() => openUrl(`${serverUrl}/privacy`)}
        />
        <SettingsRow
          icon="document"
          label="Terms"
          trailing={EXTERNAL_LINK_ICON}
          onPress={() => openUrl(`${serverUrl}/terms`)}
        />
      </RowGroup>
      <SectionHeader title="Credits" />
      {credits.data ? (
        <RowGroup>
          {credits.data.map((credit) => (
            <CreditRow key={credit.name} {...credit} />
          ))}
        </RowGroup>
      ) : (
        <RowGroupPlaceholder query={credits} errorTitle="Couldn’t load the credits" />
      )}
    </ScrollScreen>
  );
}
