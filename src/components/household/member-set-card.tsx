import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';

import type { DropTargetState } from '@/components/drag/drop-target';
import { PeopleAvatars } from '@/components/people/people-avatars';
import { Cover, getPosterHeight } from '@/components/ui/cover';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsWide } from '@/hooks/use-layout';
import type { MemberSet } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/text';
import type { ColorName } from '@/lib/theme/colors';

const CARD_PADDING = 10;
const COVER_WIDTH = 44;
const AVATAR_SIZE = 22;
const MAX_AVATAR_COUNT = 6;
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
  /** What the set has left to watch. Without it, the card shows the number of titles. */
  backlogLabel: string | null;
  dropState: DropTargetState;
  onPress: () => void;
}

export function MemberSetCard({
  name,
  memberSet: { members, itemCount, previewItems },
  backlogLabel,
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
      accessibilityLabel={[name, countLabel, backlogLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={{ flexGrow: 1 }}
    >
      <XStack
        flexGrow={1}
        minHeight={getPosterHeight(COVER_WIDTH) + 2 * CARD_PADDING}
        alignItems="center"
        gap={6}
        padding={CARD_PADDING}
        paddingLeft={14}
        borderRadius="lg"
        backgroundColor={FILL_COLORS[dropState]}
      >
        <YStack flex={1} gap={2}>
          <PeopleAvatars people={members.slice(0, MAX_AVATAR_COUNT)} size={AVATAR_SIZE} />
          <Text variant="rowTitle" color={isActive ? 'onAccent' : 'text'}>
            {name}
          </Text>
          {/* The label keeps its space, so that no drop target moves during a drag. */}
          <YStack position="relative">
            <Text variant="meta" style={{ opacity: isActive ? 0 : 1 }}>
              {backlogLabel ?? countLabel}
            </Text>
            {isActive && (
              <Text variant="meta" color="onAccent" style={{ position: 'absolute' }}>
                Let go to add
              </Text>
            )}
          </YStack>
        </YStack>
        <LayoutAnimationConfig skipEntering>
          {previewItems.slice(0, coverCount).map((item) => (
            <Animated.View key={item.id} entering={ZoomIn}>
              <Cover url={item.coverUrl} category={item.category} width={COVER_WIDTH} />
            </Animated.View>
          ))}
        </LayoutAnimationConfig>
      </XStack>
    </Pressable>
  );
}
