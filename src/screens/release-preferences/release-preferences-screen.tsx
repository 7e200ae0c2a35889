import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { SyncBanner } from '@/components/offline/sync-banner';
import { DatePreferenceRows } from '@/components/release-preferences/date-preference-rows';
import { ServicePlanner } from '@/components/release-preferences/service-planner';
import { Button } from '@/components/ui/button';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { RowGroupPlaceholder, RowGroupSkeleton } from '@/components/ui/row-group-placeholder';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { useReleasePreferences, useServicePlanner } from '@/hooks/queries/use-release-preferences';
import { useIsWide } from '@/hooks/use-layout';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import type { RootScreenProps } from '@/navigation/types';

export function ReleasePreferencesScreen({
  navigation,
}: RootScreenProps<'ReleasePreferences'>): ReactElement {
  const preferencesQuery = useReleasePreferences();
  const plannerQuery = useServicePlanner();
  const isWide = useIsWide();
  useRefetchOnFocus(QUERY_KEYS.servicePlanner);
  const preferences = preferencesQuery.data;
  const columnProps = isWide && { flex: 1, flexBasis: 0 };

  return (
    <ScrollScreen
      width="wide"
      onRefresh={() => Promise.all([preferencesQuery.refetch(), plannerQuery.refetch()])}
      header={
        <ScreenHeader title="My services">
          {preferences && preferences.services.length > 0 && (
            <Button
              variant="secondary"
              size="small"
              label="Edit"
              onPress={() => navigation.navigate('ServicePicker')}
            />
          )}
        </ScreenHeader>
      }
    >
      {preferences && plannerQuery.data && (
        <SyncBanner error={plannerQuery.error} marginBottom="md" />
      )}
      {preferences ? (
        <View flexDirection={isWide ? 'row' : 'column'} columnGap="xl">
          <View {...columnProps}>
            {plannerQuery.data ? (
              <ServicePlanner planner={plannerQuery.data} />
            ) : (
              <RowGroupPlaceholder
                query={plannerQuery}
                errorTitle="Couldn’t load what is waiting"
              />
            )}
          </View>
          <View {...columnProps}>
            <SectionHeader title="Also count" />
            <DatePreferenceRows preferences={preferences} />
          </View>
        </View>
      ) : (
        <QueryPlaceholder
          query={preferencesQuery}
          errorTitle="Couldn’t load your services"
          skeleton={<RowGroupSkeleton rowCount={4} />}
        />
      )}
    </ScrollScreen>
  );
}
