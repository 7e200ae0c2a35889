import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, ScrollView, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACE } from '@/lib/theme/metrics';

import { Pressable } from './pressable';
import { Text } from './text';

// Leaves the previous tab visible beside the selected one.
const SELECTED_TAB_OFFSET_RATIO = 0.36;
// At font scale 1. It keeps the next tab in view beside a name that a user chose.
const LABEL_MAX_WIDTH = 170;
const TAB_LABEL_MAX_WIDTH_RATIO = 0.6;
const CELL_MIN_WIDTH = 60;
// iOS has no trait for the `tab` role, so VoiceOver would read a tab as plain text.
const TAB_ROLE_TEXT = Platform.select({ ios: 'tab' });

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
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = Math.min(
    LABEL_MAX_WIDTH * fontScale,
    role === 'tab' ? width * TAB_LABEL_MAX_WIDTH_RATIO : width,
  );
  const stateProps =
    role === 'tab'
      ? { 'aria-selected': isSelected, 'aria-valuetext': TAB_ROLE_TEXT }
      : { 'aria-checked': isSelected };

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
          style={{ maxWidth }}
          font={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'onAccent' : 'text'}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface PillTabProps<Value> extends PillOption<Value> {
  isSelected: boolean;
  onSelect: (value: Value) => void;
  onMeasure: (value: Value, offset: number) => void;
}

function PillTab<Value>({
  value,
  onSelect,
  onMeasure,
  ...pillProps
}: PillTabProps<Value>): ReactElement {
  return (
    <Pill
      {...pillProps}
      role="tab"
      onPress={() => onSelect(value)}
      onLayout={({ nativeEvent: { layout } }) => onMeasure(value, layout.x)}
    />
  );
}

// A long-running show has dozens of season tabs, whose parent renders again on every mark.
const MemoizedPillTab = memo(PillTab) as typeof PillTab;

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
  // Nothing scrolls until the width is measured.
  const [width, setWidth] = useState(Infinity);
  const scrollOffset = Math.max(
    0,
    (offsetsByValue[value] ?? 0) - width * SELECTED_TAB_OFFSET_RATIO,
  );
  const isAnimated = !useReducedMotion();
  const setTabOffset = useCallback(
    (tabValue: Value, offset: number) =>
      setOffsetsByValue((offsets) => ({ ...offsets, [tabValue]: offset })),
    [],
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: scrollOffset,
      animated: isAnimated,
    });
  }, [scrollOffset, isAnimated]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      aria-label={accessibilityLabel}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg }}
      contentContainerStyle={{ gap: SPACE.sm, paddingHorizontal: SPACE.lg }}
    >
      {options.map((option) => (
        <MemoizedPillTab
          key={option.value}
          {...option}
          isSelected={option.value === value}
          onSelect={onChange}
          onMeasure={setTabOffset}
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
