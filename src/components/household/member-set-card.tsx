import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';
import { XStack, YStack } from 'tamagui';

import type { DropTargetState } from '@/components/drag/drop-target';
import { Cover, getPosterHeight, THUMBNAIL_WIDTH } from '@/components/ui/cover';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsWide } from '@/hooks/use-layout';
import type { MemberSet } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/text';
import type { ColorName } from '@/lib/theme/colors';

const CARD_PADDING = 10;
// Each cover needs this much of the column, at font scale 1, to leave room for the name.
const COLUMN_WIDTH_PER_COVER = 120;

const FILL_COLORS: Record<DropTargetState, ColorName> = {
  idle: 'surface',
  available: 'surfaceRaised',
  active: 'accent',
};

interface MemberSetCardProps {
  name: string;
  memberSet: MemberSet;
  dropState: DropTargetState;
  onPress: () => void;
}

export function MemberSetCard({
  name,
  memberSet: { itemCount, previewItems },
  dropState,
  onPress,
}: MemberSetCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = useIsWide() ? width / 2 : width;
  const coverCount = Math.floor(columnWidth / fontScale / COLUMN_WIDTH_PER_COVER);
  const isActive = dropState === 'active';
  const countLabel = itemCount === 0 ? 'No titles yet' : formatCount(itemCount, 'title');

  return (
    <Pressable
      accessibilityLabel={`${name}, ${countLabel}`}
      onPress={onPress}
      style={{ flexGrow: 1 }}
    >
      <XStack
        flexGrow={1}
        minHeight={getPosterHeight(THUMBNAIL_WIDTH) + 2 * CARD_PADDING}
        alignItems="center"
        gap={6}
        padding={CARD_PADDING}
        paddingLeft="lg"
        borderRadius="lg"
        backgroundColor={FILL_COLORS[dropState]}
      >
        <YStack flex={1} gap="xs">
          <Text variant="rowTitle" color={isActive ? 'onAccent' : 'text'}>
            {name}
          </Text>
          <Text variant="meta" color={isActive ? 'onAccent' : 'textMuted'} numberOfLines={1}>
            {isActive ? 'Let go to add' : countLabel}
          </Text>
        </YStack>
        <LayoutAnimationConfig skipEntering>
          {previewItems.slice(0, coverCount).map((item) => (
            <Animated.View key={item.id} entering={ZoomIn}>
              <Cover url={item.coverUrl} category={item.category} />
            </Animated.View>
          ))}
        </LayoutAnimationConfig>
      </XStack>
    </Pressable>
  );
}
