import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { type Feature, FeatureList } from '@/components/billing/feature-list';
import { Button } from '@/components/ui/button';
import { PaidPlanChip } from '@/components/ui/chip';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { WeeklyBriefList } from '@/components/weekly-brief/weekly-brief-list';
import { WeeklyBriefSkeleton } from '@/components/weekly-brief/weekly-brief-skeleton';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { useWeeklyBrief } from '@/hooks/queries/use-weekly-brief';
import { useDateContext } from '@/hooks/use-clock';
import { formatDate } from '@/lib/format/dates';
import type { RootScreenProps } from '@/navigation/types';

const TITLE = 'Weekly Brief';

const FEATURES: Feature[] = [
  { icon: 'calendar', label: 'Everything you follow, day by day' },
  { icon: 'delay', label: 'The dates that moved' },
  { icon: 'playCircle', label: 'Episodes you haven’t watched yet' },
  { icon: 'heart', label: 'What your friends loved' },
];

function UnlockedWeeklyBrief(): ReactElement {
  const query = useWeeklyBrief();
  const dateContext = useDateContext();
  const brief = query.data;

  if (!brief) {
    return (
      <ScrollScreen width="wide" header={<ScreenHeader title={TITLE} overline="This week" />}>
        <QueryPlaceholder
          query={query}
          errorTitle="Couldn’t load your Weekly Brief"
          skeleton={<WeeklyBriefSkeleton />}
        />
      </ScrollScreen>
    );
  }
  const period = `${formatDate(brief.startDate, dateContext)} to ${formatDate(brief.endDate, dateContext)}`;
  return (
    <Screen width="wide" header={<ScreenHeader title={TITLE} overline={period} />}>
      <WeeklyBriefList brief={brief} error={query.error} onRefresh={query.refetch} />
    </Screen>
  );
}

export function WeeklyBriefScreen({ navigation }: RootScreenProps<'WeeklyBrief'>): ReactElement {
  if (useCurrentUser().plan === 'paid') return <UnlockedWeeklyBrief />;

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={TITLE}>
          <PaidPlanChip />
        </ScreenHeader>
      }
    >
      <View paddingVertical="xl">
        <FannedCovers />
      </View>
      <FeatureList title="Your week on one page, every Monday" features={FEATURES} />
      <Button label="Unlock with Morrow Plus" onPress={() => navigation.navigate('Paywall')} />
    </ScrollScreen>
  );
}
