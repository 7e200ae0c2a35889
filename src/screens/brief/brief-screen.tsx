import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { NotificationsBanner } from '@/components/alerts/notifications-banner';
import { WatchPromptCard } from '@/components/alerts/watch-prompt-card';
import { BriefBody } from '@/components/brief/brief-body';
import { BriefHeader } from '@/components/brief/brief-header';
import { LocationRequest } from '@/components/brief/location-request';
import { BriefCountdown } from '@/components/countdown/brief-countdown';
import { MatchCard } from '@/components/custom-items/match-card';
import { SyncBanner } from '@/components/offline/sync-banner';
import { QuickAddLayout } from '@/components/search/quick-add-layout';
import { Screen } from '@/components/ui/screen';
import { useScrollingHeader } from '@/components/ui/scrolling-header';
import { ReadingInvitationsBanner } from '@/components/viewing-groups/reading-invitations-banner';
import { useBrief } from '@/hooks/queries/use-brief';
import type { TabParamList } from '@/navigation/types';

export function BriefScreen({ route }: BottomTabScreenProps<TabParamList, 'Brief'>): ReactElement {
  const brief = useBrief();
  const scrollingHeader = useScrollingHeader();
  const header = (
    <>
      <BriefHeader />
      {brief.content && (
        <View paddingHorizontal="lg">
          <SyncBanner error={brief.query.error} marginBottom="md" />
        </View>
      )}
    </>
  );

  return (
    <Screen width="wide">
      <QuickAddLayout
        routeParams={route.params}
        hasNoFollows={brief.content?.hasFollows === false}
        scrollingHeader={scrollingHeader}
        header={header}
      >
        <BriefBody brief={brief} scrollingHeader={scrollingHeader}>
          <NotificationsBanner marginTop="md" />
          <BriefCountdown />
          <WatchPromptCard />
          {brief.content?.customItemMatch && <MatchCard match={brief.content.customItemMatch} />}
          <ReadingInvitationsBanner inviters={brief.content?.readingInviters ?? []} />
          {brief.content?.isEventLocationMissing && <LocationRequest />}
        </BriefBody>
      </QuickAddLayout>
    </Screen>
  );
}
