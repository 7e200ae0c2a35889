import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';
import { SettingsRow } from '@/components/ui/settings-row';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { getRegionName } from '@/lib/regions';

export function RegionSection(): ReactElement {
  const navigation = useNavigation();
  const { region } = useCurrentUser();
  return (
    <>
      <SectionHeader title="Release dates" />
      <RowGroup>
        <SettingsRow
          label="Region"
          value={getRegionName(region)}
          onPress={() => navigation.navigate('Region')}
        />
      </RowGroup>
    </>
  );
}
