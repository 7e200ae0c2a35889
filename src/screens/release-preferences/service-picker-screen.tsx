import type { ReactElement } from 'react';

import { ServiceList } from '@/components/release-preferences/service-list';
import { Button } from '@/components/ui/button';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { RowGroupSkeleton } from '@/components/ui/row-group-placeholder';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import {
  useReleasePreferences,
  useStreamingServices,
} from '@/hooks/queries/use-release-preferences';
import type { RootScreenProps } from '@/navigation/types';

export function ServicePickerScreen({
  navigation,
}: RootScreenProps<'ServicePicker'>): ReactElement {
  const servicesQuery = useStreamingServices();
  const preferencesQuery = useReleasePreferences();

  return (
    <Screen
      header={
        <ScreenHeader title="Services">
          <Button size="small" label="Done" onPress={() => navigation.goBack()} />
        </ScreenHeader>
      }
    >
      {servicesQuery.data && preferencesQuery.data ? (
        <ServiceList
          regionServices={servicesQuery.data}
          selectedServices={preferencesQuery.data.services}
        />
      ) : (
        <ScrollContent>
          <QueryPlaceholder
            query={servicesQuery.data ? preferencesQuery : servicesQuery}
            errorTitle="Couldn’t load the services"
            skeleton={<RowGroupSkeleton rowCount={6} />}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
