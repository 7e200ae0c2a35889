import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icons/icon';
import { useColors } from '@/hooks/use-colors';
import type { ColorName } from '@/lib/theme/colors';
import { SIZE } from '@/lib/theme/metrics';

interface IconCircleProps {
  /** Omit for an empty circle. */
  icon?: IconName;
  size?: number;
  color?: ColorName;
  fill?: ColorName | 'transparent';
}

export function IconCircle({
  icon,
  size = SIZE.sm,
  color = 'text',
  fill = 'surfaceRaised',
}: IconCircleProps): ReactElement {
  const colors = useColors();

  return (
    <View
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="full"
      backgroundColor={fill === 'transparent' ? fill : colors[fill]}
    >
      {icon && <Icon name={icon} size={size / 2} color={color} />}
    </View>
  );
}
