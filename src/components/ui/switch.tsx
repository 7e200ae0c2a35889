import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const SLIDE_DURATION_MS = 160;

interface SwitchProps {
  isChecked: boolean;
}

/** The track and thumb only. `ToggleRow` supplies the touch target, role and label. */
export function Switch({ isChecked }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));

  return (
    <View
      width={TRACK_WIDTH}
      alignItems="flex-start"
      padding={TRACK_PADDING}
      borderRadius="full"
      backgroundColor={isChecked ? 'accent' : 'control'}
    >
      <Animated.View style={thumbStyle}>
        <View
          width={THUMB_SIZE}
          height={THUMB_SIZE}
          borderRadius="full"
          backgroundColor="controlThumb"
        />
      </Animated.View>
    </View>
  );
}
