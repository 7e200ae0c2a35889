import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { useItemActions } from '@/components/items/use-item-actions';
import { ActivityLine } from '@/components/people/activity-line';
import { PersonAvatar } from '@/components/people/person-avatar';
import { Button } from '@/components/ui/button';
import { Cover, THUMBNAIL_WIDTH } from '@/components/ui/cover';
import { createLongPressProps } from '@/components/ui/long-press';
import { Panel } from '@/components/ui/panel';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useFollow } from '@/components/items/use-follow';
import { useDateContext } from '@/hooks/use-clock';
import { useHasLargeText, useIsWide } from '@/hooks/use-layout';
import { useDismissRecommendation } from '@/hooks/queries/use-suggestions';
import type { Recommendation } from '@/lib/api/generated';
import { CATEGORY_LABELS } from '@/lib/format/categories';
import { formatItemStatus } from '@/lib/format/item-status';
import { joinDetails } from '@/lib/format/text';

const COVER_WIDTH = 92;
// A longer note goes below the cover, at the card's full width.
const INLINE_NOTE_MAX_LENGTH = 60;

interface RecommendationCardProps {
  recommendation: Recommendation;
  /** Whether the card spans both columns of a wide screen, with its buttons in the second. */
  isFullWidth?: boolean;
}

function RecommendationButtons({ recommendation }: RecommendationCardProps): ReactElement {
  const { id, item } = recommendation;
  const navigation = useNavigation();
  const { isFollowed, setFollowed } = useFollow(item);
  const dismissal = useDismissRecommendation();

  if (isFollowed) {
    return (
      <Button
        label="In My List"
        icon="check"
        variant="secondary"
        accessibilityLabel={`In My List. Open ${item.title}`}
        onPress={() => navigation.navigate('Item', { itemId: item.id })}
      />
    );
  }
  return (
    <XStack flexWrap="wrap" gap="sm">
      <View flexGrow={10}>
        <Button
          label="Add to My List"
          icon="plus"
          accessibilityLabel={`Add to My List: ${item.title}`}
          onPress={() => setFollowed(true)}
        />
      </View>
      <View flexGrow={1}>
        <Button
          label="Dismiss"
          variant="secondary"
          accessibilityLabel={`Dismiss ${item.title}`}
          isLoading={dismissal.isPending && dismissal.variables.id === id}
          onPress={() => dismissal.mutate(recommendation)}
        />
      </View>
    </XStack>
  );
}

export function RecommendationCard({
  recommendation,
  isFullWidth = false,
}: RecommendationCardProps): ReactElement {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const hasLargeText = useHasLargeText();
  const isHorizontal = useIsWide() && isFullWidth;
  const columnFlex = isHorizontal ? 1 : undefined;
  const coverWidth = hasLargeText ? THUMBNAIL_WIDTH : COVER_WIDTH;
  const { item, sender, note } = recommendation;
  const openActions = useItemActions(item);
  const status = item.hasSchedule && formatItemStatus(item, dateContext);
  const noteText = note ? <Text color="textMuted">{`“${note}”`}</Text> : null;
  const isNoteInline = !hasLargeText && (note ?? '').length <= INLINE_NOTE_MAX_LENGTH;

  return (
    <Panel
      flexGrow={1}
      flexDirection={isHorizontal ? 'row' : 'column'}
      justifyContent="space-between"
      gap={14}
    >
      <YStack flex={columnFlex} gap={14}>
        <Pressable
          hasText
          feedback="opacity"
          {...createLongPressProps(openActions)}
          onPress={() => navigation.navigate('Item', { itemId: item.id })}
        >
          <XStack alignItems="flex-start" gap={14}>
            <Cover url={item.coverUrl} category={item.category} width={coverWidth} />
            <YStack flex={1} gap="xs" paddingTop={2}>
              <ActivityLine
                leading={<PersonAvatar person={sender} size={24} />}
                person={sender}
                verb="recommends"
              />
              <Text variant={hasLargeText ? 'rowTitle' : 'section'} numberOfLines={3}>
                {item.title}
              </Text>
              <Text variant="meta">{joinDetails(CATEGORY_LABELS[item.category], status)}</Text>
              {isNoteInline && noteText}
            </YStack>
          </XStack>
        </Pressable>
        {!isNoteInline && noteText}
      </YStack>
      <YStack flex={columnFlex} justifyContent="center">
        <RecommendationButtons recommendation={recommendation} />
      </YStack>
    </Panel>
  );
}
