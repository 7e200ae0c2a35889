import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { CheckCircle } from '@/components/ui/check-circle';
import { Cover, getPosterHeight, POSTER_WIDTH } from '@/components/ui/cover';
import { LabeledGraphic } from '@/components/ui/labeled-graphic';
import { createLongPressProps } from '@/components/ui/long-press';
import { Pressable } from '@/components/ui/pressable';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useHasLargeText } from '@/hooks/use-layout';
import type { Progress } from '@/lib/api/generated';

import { TileTitle } from './tile-title';
import { useItemActions, type ActionTarget } from './use-item-actions';

const LARGE_TEXT_POSTER_WIDTH = 160;
const DONE_BADGE_SIZE = 22;
// An unstarted show keeps this space, so that the titles of a row line up.
const PROGRESS_HEIGHT = 8;

interface PosterTileProps {
  item: ActionTarget;
  onPress: () => void;
  /** By default, the width follows the text size. */
  width?: number;
  /** By default a poster's, so that the titles of mixed categories line up. */
  coverHeight?: number;
  /** Draws a bar below the cover once an episode is watched. */
  progress?: Pick<Progress, 'watchedCount' | 'airedCount'>;
  /** Draws a check on the cover, which screen readers announce with this text, such as "Read". */
  doneLabel?: string;
  /** Drawn on the cover's top corner. */
  badge?: ReactNode;
  /** The line below the title. */
  children?: ReactNode;
}

export function PosterTile({
  item,
  onPress,
  width: fixedWidth,
  coverHeight,
  progress,
  doneLabel,
  badge,
  children,
}: PosterTileProps): ReactElement {
  const openActions = useItemActions(item);
  const hasLargeText = useHasLargeText();
  const width = fixedWidth ?? (hasLargeText ? LARGE_TEXT_POSTER_WIDTH : POSTER_WIDTH);
  const height = coverHeight ?? getPosterHeight(width);

  return (
    <Pressable
      hasText
      onPress={() => onPress()}
      style={{ width, justifyContent: 'flex-start' }}
      {...createLongPressProps(openActions)}
    >
      <View height={height} justifyContent="flex-end">
        <Cover url={item.coverUrl} category={item.category} title={item.title} width={width} />
      </View>
      {progress && item.category === 'tv' && (
        <View height={PROGRESS_HEIGHT} justifyContent="flex-end">
          {progress.watchedCount > 0 && (
            <ProgressBar
              value={progress.watchedCount}
              max={progress.airedCount}
              accessibilityLabel={`Seen ${progress.watchedCount} of ${progress.airedCount}`}
            />
          )}
        </View>
      )}
      <YStack gap={2} paddingTop={6}>
        <TileTitle tileWidth={width} numberOfLines={hasLargeText ? 2 : 1}>
          {item.title}
        </TileTitle>
        <View minHeight={18} justifyContent="center">
          {children}
        </View>
      </YStack>
      {badge ? (
        <View
          position="absolute"
          top={5}
          right={5}
          padding={2}
          borderRadius="full"
          backgroundColor="overlay"
        >
          {badge}
        </View>
      ) : null}
      {doneLabel ? (
        <LabeledGraphic
          label={doneLabel}
          style={{ position: 'absolute', top: height - DONE_BADGE_SIZE - 6, right: 6 }}
        >
          <CheckCircle isChecked size={DONE_BADGE_SIZE} />
        </LabeledGraphic>
      ) : null}
    </Pressable>
  );
}
