import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/use-colors';

const BAR_STYLE = { height: 4, borderRadius: 2 };

interface ProgressBarProps {
  value: number;
  max: number;
  accessibilityLabel: string;
}

export function ProgressBar({ value, max, accessibilityLabel }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = max > 0 ? Math.min(100, (100 * value) / max) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[BAR_STYLE, { backgroundColor: colors.control }]}
    >
      <View style={[BAR_STYLE, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}
