import { YStack } from '@tamagui/stacks';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenOffsetContext } from '@/components/ui/screen';
import { useQueueState } from '@/hooks/use-mutation-queue';
import { listBlockedEntries } from '@/lib/offline/queue-entries';
import { READABLE_MAX_WIDTH, SPACE } from '@/lib/theme/metrics';

import { FailedEntriesBanner } from './failed-entries-banner';

interface FailedEntriesLayoutProps {
  children: ReactNode;
}

/** Shows the changes that failed to sync above every screen in `children`, however it is scrolled. */
export function FailedEntriesLayout({ children }: FailedEntriesLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const entries = useQueueState((state) => listBlockedEntries(state.entries));
  const hasBanner = entries.length > 0;
  const [bannerHeight, setBannerHeight] = useState(0);
  const screenInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );

  return (
    <YStack flex={1} backgroundColor="background">
      {hasBanner && (
        <YStack
          width="100%"
          maxWidth={READABLE_MAX_WIDTH}
          alignSelf="center"
          paddingTop={insets.top + SPACE.sm}
          paddingBottom="xs"
          paddingHorizontal="lg"
          onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
        >
          <FailedEntriesBanner entries={entries} />
        </YStack>
      )}
      <SafeAreaInsetsContext value={screenInsets}>
        <ScreenOffsetContext value={hasBanner ? bannerHeight : 0}>{children}</ScreenOffsetContext>
      </SafeAreaInsetsContext>
    </YStack>
  );
}
