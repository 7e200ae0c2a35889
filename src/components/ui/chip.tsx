import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icons/icon';
import { useColors } from '@/hooks/use-colors';
import type { ColorName } from '@/lib/theme/colors';

import { Text } from './text';

/** `amber` is reserved for today and tomorrow. */
const CHIP_COLORS = {
  neutral: { fill: 'surfaceRaised', content: 'text' },
  accent: { fill: 'accent', content: 'onAccent' },
  amber: { fill: 'amber', content: 'onAmber' },
  danger: { fill: 'surfaceRaised', content: 'danger' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface ChipProps {
  label: string;
  tone?: keyof typeof CHIP_COLORS;
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactElement {
  const colors = useColors();
  const { fill, content } = CHIP_COLORS[tone];

  return (
    <XStack
      maxWidth="100%"
      alignItems="center"
      gap="xs"
      paddingHorizontal={7}
      paddingVertical={2.5}
      borderRadius="sm"
      backgroundColor={colors[fill]}
    >
      {icon && <Icon name={icon} size={12} color={content} />}
      <Text variant="chip" color={content} flexShrink={1}>
        {label}
      </Text>
    </XStack>
  );
}

/** Marks a feature of the paid plan. The enclosing row opens the Paywall. */
export function PaidPlanChip(): ReactElement {
  return <Chip icon="lock" label="Plus" />;
}
