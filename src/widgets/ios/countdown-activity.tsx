import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  aspectRatio,
  clipShape,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  resizable,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetRelease } from '@/services/widgets';

import type { StyleProps } from './props';

export type CountdownActivityProps = WidgetRelease &
  Required<Pick<WidgetRelease, 'timer'>> &
  StyleProps;

/** The lock screen banner and the Dynamic Island. The activity becomes stale at the release. */
export function CountdownActivity(
  props: CountdownActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { title, detail, dateLabel, category, coverUrl, timer } = props;
  // The Dynamic Island is black in both appearances.
  const colors = props.themes.dark;
  const timerInterval = { lower: new Date(timer.startsAt), upper: new Date(timer.endsAt) };

  function renderSymbol(size: number): ReactElement {
    return <Image systemName={props.symbols[category]} size={size} color={colors.amberText} />;
  }

  // Timer text takes all the width that it is offered, so it needs a fixed `width`.
  function renderTimer(size: number, width: number, endLabel: string): ReactElement {
    return (
      <Text
        timerInterval={environment.isStale ? undefined : timerInterval}
        modifiers={[
          font({ size, weight: 'bold' }),
          monospacedDigit(),
          foregroundStyle(colors.amberText),
          lineLimit(1),
          minimumScaleFactor(0.7),
          multilineTextAlignment('trailing'),
          frame({ width, alignment: 'trailing' }),
        ]}
      >
        {endLabel}
      </Text>
    );
  }

  const cover = coverUrl ? (
    <Image
      uiImage={coverUrl}
      modifiers={[
        resizable(),
        aspectRatio({ contentMode: 'fill' }),
        frame({ width: 44, height: category === 'music' ? 44 : 66 }),
        clipShape('roundedRectangle', 5),
      ]}
    />
  ) : (
    renderSymbol(26)
  );
  const detailStyle = [font({ size: 13 }), foregroundStyle(colors.textMuted)];
  const labels = (
    <HStack spacing={0}>
      <VStack alignment="leading" spacing={2} modifiers={[lineLimit(1)]}>
        <Text modifiers={[font({ size: 16, weight: 'semibold' }), foregroundStyle(colors.text)]}>
          {title}
        </Text>
        <Text modifiers={detailStyle}>{detail}</Text>
        <Text modifiers={detailStyle}>{dateLabel}</Text>
      </VStack>
      <Spacer minLength={0} />
    </HStack>
  );
  const endLabel = category === 'event' ? 'On now' : 'Out now';

  return {
    banner: (
      <HStack
        spacing={12}
        modifiers={[padding({ all: 14 }), activityBackgroundTint(colors.background)]}
      >
        {cover}
        {labels}
        {renderTimer(28, 112, endLabel)}
      </HStack>
    ),
    compactLeading: renderSymbol(14),
    compactTrailing: renderTimer(14, 56, 'Now'),
    minimal: renderSymbol(14),
    expandedLeading: cover,
    expandedCenter: labels,
    expandedTrailing: renderTimer(20, 82, endLabel),
  };
}
