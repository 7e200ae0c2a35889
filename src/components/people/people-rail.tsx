import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { COMPACT_MAX_FONT_SCALE, SPACE } from '@/lib/theme/metrics';

export const RAIL_AVATAR_SIZE = 48;
const TILE_PADDING = 6;

const styles = StyleSheet.create({
  rail: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg - TILE_PADDING },
  tile: { flexGrow: 1, maxWidth: 76, alignItems: 'center', gap: SPACE.xs, padding: TILE_PADDING },
});

interface PeopleRailProps {
  accessibilityLabel: string;
  children: ReactNode;
}

/** A scrolling row of `PeopleRailTile`s. It extends over the parent's 16-point gutter. */
export function PeopleRail({ accessibilityLabel, children }: PeopleRailProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

interface PeopleRailTileProps extends Pick<
  ComponentProps<typeof Pressable>,
  'children' | 'onPress'
> {
  label: string;
  accessibilityLabel: string;
  /** Makes the tile a checkbox. */
  isChecked?: boolean;
}

export function PeopleRailTile({
  label,
  isChecked,
  children,
  ...pressableProps
}: PeopleRailTileProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      style={styles.tile}
      {...pressableProps}
    >
      {children}
      <Text
        variant="meta"
        font={isChecked ? 'semibold' : undefined}
        color={isChecked ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}
