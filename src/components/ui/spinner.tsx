import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import type { ColorName } from '@/lib/theme/colors';

interface SpinnerProps {
  accessibilityLabel?: string;
  color?: ColorName;
}

export function Spinner({
  accessibilityLabel = 'Loading',
  color = 'accent',
}: SpinnerProps): ReactElement {
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      color={colors[color]}
    />
  );
}
