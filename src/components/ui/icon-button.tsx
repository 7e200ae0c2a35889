import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import type { IconName } from '@/components/icons/icon';
import type { ColorName } from '@/lib/theme/colors';
import { SIZE } from '@/lib/theme/metrics';

import { BUTTON_COLORS, type ButtonVariant } from './button';
import { IconCircle } from './icon-circle';
import { DISABLED_OPACITY, Pressable } from './pressable';

/** Extends the touch target past a 40-point circle without changing the space that it occupies. */
export const ROUND_TARGET_STYLE: ViewStyle = {
  alignItems: 'center',
  margin: (SIZE.sm - SIZE.md) / 2,
};

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Overrides the variant's icon color. */
  color?: ColorName;
  /** The diameter of the circle. The touch target is at least 44. */
  size?: number;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
  color,
  size,
  isDisabled = false,
  isRepeatable,
}: IconButtonProps): ReactElement {
  const { fill = 'transparent', content } = BUTTON_COLORS[variant];

  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={ROUND_TARGET_STYLE}
    >
      <View opacity={isDisabled ? DISABLED_OPACITY : 1}>
        <IconCircle icon={icon} size={size} color={color ?? content} fill={fill} />
      </View>
    </Pressable>
  );
}
