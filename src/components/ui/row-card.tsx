import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/icons/icon';
import { useColors } from '@/hooks/use-colors';
import { useColumnWidth, useHasLargeText } from '@/hooks/use-layout';
import { usePressFeedback } from './use-press-feedback';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

import { createLongPressProps } from './long-press';
import { Text } from './text';

/** In a narrower column, large text between a cover and a control would break inside words. */
const LARGE_TEXT_CONTROL_MIN_COLUMN_WIDTH = 360;

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', borderRadius: RADIUS.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: 10,
    paddingRight: SPACE.md,
  },
  text: { flex: 1, gap: 3 },
  stackedAccessory: { alignSelf: 'flex-start', marginTop: SPACE.xs },
  control: { justifyContent: 'center', paddingRight: SPACE.md },
  stackedCard: { flexWrap: 'wrap' },
  stackedControl: { width: '100%', paddingHorizontal: 10, paddingBottom: 10 },
  stackedIconControl: { alignItems: 'flex-end' },
  stackedContent: { minWidth: '100%' },
});

export interface RowCardProps {
  title: string;
  /** A cover, avatar or icon before the text. */
  leading?: ReactNode;
  /** A line above the title. */
  overline?: ReactNode;
  /** The lines below the title. */
  children?: ReactNode;
  /** Non-interactive content after the text, such as a day count. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  /** A button after the text. It is outside the card's touch target so that screen readers reach it. */
  control?: ReactNode;
  /** Set it for a `control` with a text label, which moves below the row at large font sizes. */
  hasWideControl?: boolean;
  onPress?: () => void;
  /** Needs `onPress`. */
  onLongPress?: () => void;
}

export function RowCard({
  title,
  leading,
  overline,
  children,
  accessory,
  hasChevron = false,
  control,
  hasWideControl = false,
  onPress,
  onLongPress,
}: RowCardProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { animatedStyle, pressHandlers } = usePressFeedback('scale');
  const isNarrow = useColumnWidth() < LARGE_TEXT_CONTROL_MIN_COLUMN_WIDTH;
  const isStacked = hasLargeText && (hasWideControl || isNarrow);
  const controlStyle = isStacked
    ? [styles.stackedControl, !hasWideControl && styles.stackedIconControl]
    : styles.control;
  const contentStyle = [styles.content, isStacked && styles.stackedContent];

  const content = (
    <>
      {leading}
      <View style={styles.text}>
        {overline}
        <Text variant="rowTitle" numberOfLines={hasLargeText ? 4 : 2}>
          {title}
        </Text>
        {children}
        {hasLargeText && accessory ? (
          <View style={styles.stackedAccessory}>{accessory}</View>
        ) : null}
      </View>
      {!hasLargeText && accessory}
      {hasChevron && <Icon name="chevronRight" size={14} color="textMuted" />}
    </>
  );

  return (
    <Animated.View
      style={[
        styles.card,
        isStacked && styles.stackedCard,
        { backgroundColor: colors.surface },
        animatedStyle,
      ]}
    >
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={contentStyle}
          {...pressHandlers}
          {...createLongPressProps(onLongPress)}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {control ? <View style={controlStyle}>{control}</View> : null}
    </Animated.View>
  );
}
