import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { TabHeader } from '@/components/navigation/tab-header';
import { SyncBanner } from '@/components/offline/sync-banner';
import { IconButton } from '@/components/ui/icon-button';
import { PillTabs } from '@/components/ui/pill-tabs';
import { Screen } from '@/components/ui/screen';
import { EmptyUpNext } from '@/components/up-next/empty-up-next';
import { UpNextList } from '@/components/up-next/up-next-list';
import { ViewerPicker } from '@/components/up-next/viewer-picker';
import { WatchFilters } from '@/components/up-next/watch-filters';
import { useHousehold } from '@/hooks/queries/use-household';
import { useUpNext } from '@/hooks/queries/use-up-next';
import { useSession } from '@/hooks/use-session';
import { hasErrorCode } from '@/lib/api/api-error';
import { ACTIVITIES } from '@/lib/api/generated/constants.gen';
import { ACTIVITY_LABELS } from '@/lib/format/up-next';
import type { UpNextSelection } from '@/lib/up-next/selection';

export function UpNextScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { userId } = useSession();
  const { data: household, refetch: refetchHousehold } = useHousehold();
  const members = household?.members;
  const [choice, setChoice] = useState<UpNextSelection>({ activity: 'watch', memberIds: [userId] });
  const updateChoice = (fields: Partial<UpNextSelection>): void =>
    setChoice({ ...choice, ...fields });

  // A chosen member may have left the household since.
  const selection = useMemo(() => {
    const memberIds = members?.map(({ id }) => id).filter((id) => choice.memberIds.includes(id));
    return { ...choice, memberIds: memberIds?.length ? memberIds : [userId] };
  }, [choice, members, userId]);
  const upNext = useUpNext(selection);
  const { counts, query } = upNext;
  const hasFormerMember = hasErrorCode(query.error, 'not_found');
  useEffect(() => {
    if (hasFormerMember) void refetchHousehold();
  }, [hasFormerMember, refetchHousehold]);

  const activityOptions = ACTIVITIES.map((value) => ({
    value,
    label: counts?.[value] ? `${ACTIVITY_LABELS[value]} ${counts[value]}` : ACTIVITY_LABELS[value],
  }));
  const isFiltered = selection.maxRuntimeMinutes !== undefined || selection.services !== undefined;
  const hasNothingToFilter = counts?.watch === 0 && upNext.entries.length === 0 && !isFiltered;
  const listHeader = (
    <YStack paddingBottom="sm">
      {counts && <SyncBanner error={query.error} marginTop="xs" marginBottom="xs" />}
      {selection.activity === 'watch' && (
        <>
          {members && members.length > 1 && (
            <ViewerPicker
              members={members}
              selectedIds={selection.memberIds}
              onChange={(memberIds) => updateChoice({ memberIds })}
            />
          )}
          {!hasNothingToFilter && <WatchFilters selection={selection} onChange={updateChoice} />}
        </>
      )}
    </YStack>
  );

  return (
    <Screen
      width="wide"
      header={
        <TabHeader title="Up Next">
          <IconButton
            icon="history"
            accessibilityLabel="History"
            onPress={() => navigate('History')}
          />
        </TabHeader>
      }
    >
      <View marginTop={-4} paddingHorizontal="lg" paddingBottom={2}>
        <PillTabs
          accessibilityLabel="Activities"
          options={activityOptions}
          value={selection.activity}
          onChange={(activity) => updateChoice({ activity })}
        />
      </View>
      <UpNextList
        upNext={upNext}
        header={listHeader}
        empty={<EmptyUpNext selection={selection} onChange={updateChoice} />}
        scrollResetKey={selection.activity}
      />
    </Screen>
  );
}
