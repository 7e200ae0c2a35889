import { styled, View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { getPosterHeight, POSTER_WIDTH, THUMBNAIL_WIDTH } from './cover';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;
const RAIL_TILE_COUNT = 9;
// Two rows fit across a wide page, but not across one of its columns.
const ROW_MIN_WIDTH = 270;

/** A block in the shape of content. Render it inside a `SkeletonGroup`. */
export const Skeleton = styled(View, { borderRadius: 'sm', backgroundColor: 'surfaceRaised' });

interface SkeletonGroupProps {
  children: ReactNode;
}

/** Pulses `children` and presents them to screen readers as one loading indicator. */
export function SkeletonGroup({ children }: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      {children}
    </Animated.View>
  );
}

export function SectionHeaderSkeleton(): ReactElement {
  return <Skeleton width={120} height={20} marginTop={25} marginBottom={15} />;
}

export function RailSkeleton(): ReactElement {
  return (
    <XStack gap={10} overflow="hidden">
      {Array.from({ length: RAIL_TILE_COUNT }, (_, index) => (
        <YStack key={index} gap={10}>
          <Skeleton width={POSTER_WIDTH} height={getPosterHeight(POSTER_WIDTH)} borderRadius="lg" />
          <Skeleton width={90} height={14} />
          <Skeleton width={60} height={12} />
        </YStack>
      ))}
    </XStack>
  );
}

interface RowsSkeletonProps {
  rowCount?: number;
}

export function RowsSkeleton({ rowCount = 6 }: RowsSkeletonProps): ReactElement {
  return (
    <XStack flexWrap="wrap" gap="sm">
      {Array.from({ length: rowCount }, (_, index) => (
        <XStack
          key={index}
          flexGrow={1}
          width="45%"
          minWidth={ROW_MIN_WIDTH}
          alignItems="center"
          gap="md"
          padding={10}
          borderRadius="lg"
          backgroundColor="surface"
        >
          <Skeleton width={THUMBNAIL_WIDTH} height={getPosterHeight(THUMBNAIL_WIDTH)} />
          <YStack flex={1} gap={9}>
            <Skeleton width="65%" height={15} />
            <Skeleton width="45%" height={11} />
            <Skeleton width="30%" height={11} />
          </YStack>
        </XStack>
      ))}
    </XStack>
  );
}

/** The loading state of a list of row cards under one heading. */
export function ListSkeleton({ rowCount }: RowsSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      <SectionHeaderSkeleton />
      <RowsSkeleton rowCount={rowCount} />
    </SkeletonGroup>
  );
}
