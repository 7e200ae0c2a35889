import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetProps } from './props';

/** The countdown in the three lock screen families, which the system draws in one color. */
export function LockScreenWidget(props: WidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const rootModifiers = [containerBackground('clear', 'widget')];
  if (!props.themes) return <Image systemName="sunrise.fill" modifiers={rootModifiers} />;

  const { countdown, notice } = props;
  if (countdown) rootModifiers.push(widgetURL(countdown.url));
  const timerInterval = countdown?.timer && {
    lower: new Date(countdown.timer.startsAt),
    upper: new Date(countdown.timer.endsAt),
  };

  if (environment.widgetFamily === 'accessoryCircular') {
    const unit = timerInterval ? '' : countdown?.count.unit;
    return (
      <ZStack modifiers={rootModifiers}>
        <AccessoryWidgetBackground />
        <VStack
          spacing={0}
          modifiers={[
            padding({ all: 6 }),
            lineLimit(1),
            minimumScaleFactor(0.5),
            multilineTextAlignment('center'),
          ]}
        >
          {!unit && (
            <Image
              systemName={countdown ? props.symbols[countdown.category] : 'sunrise.fill'}
              size={countdown ? 14 : 24}
            />
          )}
          {countdown && (
            <Text
              timerInterval={timerInterval}
              modifiers={[font({ size: unit ? 24 : 14, weight: 'bold' })]}
            >
              {countdown.count.value}
            </Text>
          )}
          {unit ? <Text modifiers={[font({ size: 11, weight: 'medium' })]}>{unit}</Text> : null}
        </VStack>
      </ZStack>
    );
  }

  const distance = countdown?.isImminent ? countdown.dayLabel : `In ${countdown?.count.value} days`;

  if (environment.widgetFamily === 'accessoryInline') {
    return (
      <HStack modifiers={rootModifiers}>
        <Text>{countdown ? `${distance}: ${countdown.title}` : notice.title}</Text>
      </HStack>
    );
  }

  return (
    <HStack spacing={0} modifiers={rootModifiers}>
      <VStack alignment="leading" spacing={1} modifiers={[lineLimit(countdown ? 1 : 2)]}>
        <Text modifiers={[font({ size: 15, weight: 'bold' })]}>
          {countdown ? countdown.title : notice.title}
        </Text>
        <Text modifiers={[font({ size: 13 })]}>{countdown ? countdown.detail : notice.body}</Text>
        {countdown && (
          <Text timerInterval={timerInterval} modifiers={[font({ size: 13, weight: 'semibold' })]}>
            {distance}
          </Text>
        )}
      </VStack>
      <Spacer minLength={0} />
    </HStack>
  );
}
