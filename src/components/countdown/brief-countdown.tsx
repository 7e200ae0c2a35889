import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { Cover } from '@/components/ui/cover';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useCountdown } from '@/hooks/use-countdown';
import { useDateContext } from '@/hooks/use-date-context';
import { formatReleaseDateTime, formatReleaseDetail } from '@/lib/format/releases';
import { joinDetails } from '@/lib/format/text';

import { CountdownPanel } from './countdown-panel';

export function BriefCountdown(): ReactElement | null {
  const navigation = useNavigation();
  const context = useDateContext();
  const countdown = useCountdown();
  if (!countdown) return null;

  const { release } = countdown;
  return (
    <View marginTop="md">
      <CountdownPanel countdown={countdown}>
        <Pressable
          hasText
          feedback="opacity"
          onPress={() => navigation.navigate('Item', { itemId: release.itemId })}
        >
          <XStack alignItems="center" gap="md">
            <Cover url={release.coverUrl} category={release.category} width={36} />
            <YStack flex={1} gap={3}>
              <Text variant="rowTitle" numberOfLines={2}>
                {release.title}
              </Text>
              <Text variant="meta">
                {joinDetails(
                  formatReleaseDetail(release, release.subtitle),
                  formatReleaseDateTime(release, context),
                )}
              </Text>
            </YStack>
          </XStack>
        </Pressable>
      </CountdownPanel>
    </View>
  );
}
