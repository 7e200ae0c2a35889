import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACE } from '@/lib/theme/metrics';

import { Pressable } from './pressable';
import { Text } from './text';

// Leaves the previous tab visible beside the selected one.
const SELECTED_TAB_OFFSET = 140;
// At font scale 1. It keeps the next tab in view beside a name that a user chose.
const LABEL_MAX_WIDTH = 170;
const CELL_MIN_WIDTH = 60;

export interface PillOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface PillProps {
  role: 'tab' | 'radio' | 'checkbox';
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Pill({
  role,
  label,
  accessibilityLabel,
  isSelected,
  onPress,
  onLayout,
}: PillProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const stateProps =
    role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };

  return (
    <Pressable
      hasText
      accessibilityLabel={accessibilityLabel}
      role={role}
      onPress={onPress}
      onLayout={onLayout}
      {...stateProps}
    >
      <View
        alignItems="center"
        marginVertical="xs"
        paddingHorizontal={14}
        paddingVertical="sm"
        borderRadius="full"
        backgroundColor={isSelected ? 'accent' : 'surfaceRaised'}
      >
        <Text
          variant="label"
          numberOfLines={1}
          style={{ maxWidth: LABEL_MAX_WIDTH * fontScale }}
          font={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'onAccent' : 'text'}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface PillSelectionProps<Value> {
  options: readonly PillOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
}

/** Scrolling tabs. They extend over the parent's gutter, so the parent needs 16 points of padding. */
export function PillTabs<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: PillSelectionProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsetsByValue[value] ?? 0;
  const isAnimated = !useReducedMotion();

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_TAB_OFFSET),
      animated: isAnimated,
    });
  }, [selectedOffset, isAnimated]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      aria-label={accessibilityLabel}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg }}
      contentContainerStyle={{ gap: SPACE.sm, paddingHorizontal: SPACE.lg }}
    >
      {options.map((option) => (
        <Pill
          key={option.value}
          role="tab"
          accessibilityLabel={option.accessibilityLabel}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByValue((offsets) => ({ ...offsets, [option.value]: layout.x }))
          }
        />
      ))}
    </ScrollView>
  );
}

interface PillRadioGroupProps<Value> extends PillSelectionProps<Value> {
  /** Gives the options equal widths, this many to a row. */
  columnCount?: number;
}

/** A short single-choice group that wraps instead of scrolling. */
export function PillRadioGroup<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  columnCount,
}: PillRadioGroupProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  // One more cell of this width would not fit beside the gaps.
  const cellStyle = columnCount
    ? ({
        minWidth: CELL_MIN_WIDTH * fontScale,
        flexGrow: 1,
        flexBasis: `${100 / (columnCount + 1)}%`,
      } as const)
    : undefined;
  return (
    <XStack role="radiogroup" aria-label={accessibilityLabel} flexWrap="wrap" columnGap="sm">
      {options.map((option) => (
        <View key={option.value} style={cellStyle}>
          <Pill
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </XStack>
  );
}
