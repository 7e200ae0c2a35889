import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { View } from '@tamagui/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { NotificationsBanner } from '@/components/alerts/notifications-banner';
import { WatchPromptCard } from '@/components/alerts/watch-prompt-card';
import { BriefBody } from '@/components/brief/brief-body';
import { BriefHeader } from '@/components/brief/brief-header';
import { LocationRequest } from '@/components/brief/location-request';
import { BriefCountdown } from '@/components/countdown/brief-countdown';
import { MatchCard } from '@/components/custom-items/match-card';
import { SyncBanner } from '@/components/offline/sync-banner';
import { SearchField } from '@/components/search/search-field';
import { SearchOverlay } from '@/components/search/search-overlay';
import { Screen } from '@/components/ui/screen';
import { ScrollingHeader, useScrollingHeader } from '@/components/ui/scrolling-header';
import { ReadingInvitationsBanner } from '@/components/viewing-groups/reading-invitations-banner';
import { useBrief } from '@/hooks/queries/use-brief';
import { useRuntime } from '@/hooks/use-runtime';
import { useSearchInput } from '@/components/search/use-search-input';
import type { TabParamList } from '@/navigation/types';
import type { TextInputHandle } from '@/services/sheet-text-input';

export function BriefScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Brief'>): ReactElement {
  const brief = useBrief();
  const search = useSearchInput(route.params);
  const scrollingHeader = useScrollingHeader();
  const fieldRef = useRef<TextInputHandle>(null);
  const hasNoFollows = brief.content?.hasFollows === false;
  const { linkInbox } = useRuntime();
  // The keyboard would cover the sheet of the invite that brought a new user here.
  const [hasInvite] = useState(() => linkInbox.store.getState().inviteLink !== null);

  useEffect(() => {
    if (hasNoFollows && !hasInvite && navigation.isFocused()) fieldRef.current?.focus();
  }, [hasInvite, hasNoFollows, navigation]);

  const handleFieldFocus = (): void => {
    // The empty state focuses the field itself and stays visible until the user types.
    if (!hasNoFollows) search.setText(search.text);
  };

  return (
    <Screen width="wide">
      <View flex={1} overflow="hidden">
        <ScrollingHeader state={scrollingHeader} isPinned={search.isOpen}>
          {search.isOpen ? <View height={8} /> : <BriefHeader />}
          {brief.content && !search.isOpen && (
            <View paddingHorizontal="lg">
              <SyncBanner error={brief.query.error} marginBottom="md" />
            </View>
          )}
          <SearchField
            ref={fieldRef}
            text={search.text}
            isOpen={search.isOpen}
            onChangeText={search.setText}
            onFocus={handleFieldFocus}
            onClose={search.closeSearch}
          />
        </ScrollingHeader>
        <View flex={1}>
          <View flex={1} aria-hidden={search.isOpen}>
            <BriefBody brief={brief} scrollingHeader={scrollingHeader}>
              <NotificationsBanner marginTop="md" />
              <BriefCountdown />
              <WatchPromptCard />
              {brief.content?.customItemMatch && (
                <MatchCard match={brief.content.customItemMatch} />
              )}
              <ReadingInvitationsBanner inviters={brief.content?.readingInviters ?? []} />
              {brief.content?.isEventLocationMissing && <LocationRequest />}
            </BriefBody>
          </View>
          {search.isOpen && (
            <SearchOverlay
              text={search.text}
              onChangeText={search.setText}
              onClose={search.closeSearch}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}
