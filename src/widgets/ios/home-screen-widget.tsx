import { HStack, Image, Link, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  aspectRatio,
  background,
  clipShape,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
  type ModifierConfig,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetRelease } from '@/services/widgets';

import type { WidgetProps } from './props';

type FontWeight = Parameters<typeof font>[0]['weight'];

/** The small countdown and the medium list. Both fit the smallest widget, 148 points high. */
export function HomeScreenWidget(props: WidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  if (!props.themes)
    return (
      <ZStack modifiers={[containerBackground('clear', 'widget')]}>
        <Spacer />
      </ZStack>
    );

  const { releases, countdown, notice, themes, symbols } = props;
  const colors = themes[environment.colorScheme ?? 'dark'];
  // A tinted home screen paints every opaque fill in the text's color.
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const rootModifiers = [
    padding({ horizontal: 14, vertical: 12 }),
    containerBackground(colors.background, 'widget'),
  ];

  function getTextStyle(size: number, weight: FontWeight, color: string): ModifierConfig[] {
    return [font({ size, weight }), foregroundStyle(color), lineLimit(1)];
  }

  function renderCover({ category, coverUrl }: WidgetRelease, width: number): ReactElement {
    return (
      <ZStack
        modifiers={[
          frame({ width, height: category === 'music' ? width : width * 1.5 }),
          background(isTinted ? 'clear' : colors.surfaceRaised),
          clipShape('roundedRectangle', 5),
          accessibilityHidden(true),
        ]}
      >
        {coverUrl ? (
          <Image
            uiImage={coverUrl}
            modifiers={[
              resizable(),
              widgetAccentedRenderingMode('fullColor'),
              aspectRatio({ contentMode: 'fill' }),
            ]}
          />
        ) : (
          <Image systemName={symbols[category]} size={width * 0.42} color={colors.textMuted} />
        )}
      </ZStack>
    );
  }

  function renderLabels(title: string, detail: string): ReactElement {
    return (
      <VStack alignment="leading" spacing={1}>
        <Text modifiers={getTextStyle(15, 'semibold', colors.text)}>{title}</Text>
        <Text modifiers={getTextStyle(12, 'regular', colors.textMuted)}>{detail}</Text>
      </VStack>
    );
  }

  function renderRow(release: WidgetRelease): ReactElement {
    const dayStyle = release.isImminent
      ? getTextStyle(13, 'bold', colors.amberText)
      : getTextStyle(13, 'regular', colors.textMuted);
    return (
      <Link key={release.url} destination={release.url}>
        <HStack spacing={10} modifiers={[frame({ maxHeight: 48 })]}>
          {renderCover(release, 26)}
          {renderLabels(release.title, release.detail)}
          <Spacer minLength={0} />
          <Text modifiers={dayStyle.concat(fixedSize())}>{release.dayLabel}</Text>
        </HStack>
      </Link>
    );
  }

  function renderCount({ count, isImminent, timer }: WidgetRelease): ReactElement {
    const numberSize = count.value.length > 2 ? 28 : 36;
    const size = timer || !count.unit ? 18 : numberSize;
    const style = getTextStyle(size, 'heavy', isImminent ? colors.amberText : colors.text);
    return (
      <VStack alignment="trailing" spacing={0}>
        <Text
          timerInterval={
            timer && { lower: new Date(timer.startsAt), upper: new Date(timer.endsAt) }
          }
          modifiers={style.concat(
            monospacedDigit(),
            minimumScaleFactor(0.5),
            multilineTextAlignment('trailing'),
          )}
        >
          {count.value}
        </Text>
        <Text modifiers={getTextStyle(13, 'regular', colors.textMuted)}>
          {timer ? 'to go' : count.unit}
        </Text>
      </VStack>
    );
  }

  if (environment.widgetFamily === 'systemSmall' && countdown) {
    return (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={rootModifiers.concat(widgetURL(countdown.url))}
      >
        <HStack alignment="top" spacing={0}>
          {renderCover(countdown, 56)}
          <Spacer minLength={4} />
          {renderCount(countdown)}
        </HStack>
        <Spacer minLength={4} />
        {renderLabels(countdown.title, countdown.dateLabel)}
      </VStack>
    );
  }

  if (releases.length > 0) {
    return (
      <VStack spacing={2} modifiers={rootModifiers}>
        {releases.map(renderRow)}
        {releases.length < 3 && <Spacer />}
      </VStack>
    );
  }

  return (
    <VStack spacing={4} modifiers={rootModifiers.concat(multilineTextAlignment('center'))}>
      <Image systemName="sunrise.fill" size={26} color={colors.accent} />
      <Text modifiers={[font({ size: 15, weight: 'semibold' }), foregroundStyle(colors.text)]}>
        {notice.title}
      </Text>
      <Text modifiers={[font({ size: 12 }), foregroundStyle(colors.textMuted)]}>{notice.body}</Text>
    </VStack>
  );
}
