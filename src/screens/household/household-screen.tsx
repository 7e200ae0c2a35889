import type { ReactElement } from 'react';

import { HouseholdContent } from '@/components/household/household-content';
import { HouseholdPlaceholder } from '@/components/household/household-placeholder';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useHousehold } from '@/hooks/queries/use-household';
import type { RootScreenProps } from '@/navigation/types';

export function HouseholdScreen({ navigation }: RootScreenProps<'Household'>): ReactElement {
  const query = useHousehold();
  const household = query.data;
  if (!household) return <HouseholdPlaceholder query={query} />;

  const header = (
    <ScreenHeader title={household.name}>
      <IconButton
        icon="more"
        accessibilityLabel="Manage household"
        onPress={() => navigation.navigate('HouseholdSettings')}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header} width="wide">
      <HouseholdContent household={household} error={query.error} />
    </Screen>
  );
}
