import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import type { ScrollingHeaderState } from '@/components/ui/scrolling-header';
import type { BriefResult } from '@/hooks/queries/use-brief';

import { BriefList } from './brief-list';
import { BriefSkeleton } from './brief-skeleton';
import { EmptyBrief } from './empty-brief';
import { PopularItemsFooter } from './popular-items-footer';
import { SetupChecklist } from './setup-checklist';

const SHORT_BRIEF_MAX_ENTRY_COUNT = 8;

interface BriefBodyProps {
  brief: BriefResult;
  scrollingHeader: ScrollingHeaderState;
  /** Banners and cards that scroll with the brief, above its first section. */
  children?: ReactNode;
}

export function BriefBody({
  brief: { query, content },
  scrollingHeader,
  children,
}: BriefBodyProps): ReactElement {
  // The empty state's popular items stay below the first follows, so that more can be added.
  const [hadNoFollows, setHadNoFollows] = useState(false);
  if (content?.hasFollows === false && !hadNoFollows) setHadNoFollows(true);

  if (!content) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <QueryPlaceholder
          query={query}
          errorTitle="Couldn’t load your brief"
          skeleton={<BriefSkeleton />}
        />
      </ScrollView>
    );
  }

  const entries = Object.values(content.sections).flat();
  const footer = (
    <>
      <SetupChecklist />
      {hadNoFollows && entries.length <= SHORT_BRIEF_MAX_ENTRY_COUNT && (
        <PopularItemsFooter entries={entries} />
      )}
    </>
  );
  return (
    <Animated.View entering={FadeIn} style={{ flex: 1 }}>
      {entries.length > 0 ? (
        <BriefList
          content={content}
          scrollingHeader={scrollingHeader}
          header={children}
          footer={footer}
          onRefresh={query.refetch}
        />
      ) : (
        <EmptyBrief hasFollows={content.hasFollows} header={children} onRefresh={query.refetch} />
      )}
    </Animated.View>
  );
}
