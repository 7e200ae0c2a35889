import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '@/components/icons/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useColumnWidth } from '@/hooks/use-layout';
import { SPACE } from '@/lib/theme/metrics';

// It fits "Recommend" at font scale 1.
const ACTION_MIN_WIDTH = 72;

interface DetailsActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes the action a toggle: an accent icon when true, an outlined one when false. */
  isSelected?: boolean;
  role?: 'button' | 'checkbox';
  accessibilityLabel?: string;
}

/** An icon over its label, for `DetailsActionRow`. */
export function DetailsAction({
  icon,
  label,
  onPress,
  isSelected,
  role = 'button',
  accessibilityLabel = label,
}: DetailsActionProps): ReactElement {
  const stateProps =
    role === 'checkbox'
      ? { 'aria-checked': isSelected }
      : { accessibilityState: { selected: isSelected } };

  return (
    <Pressable
      role={role}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      {...stateProps}
    >
      <YStack alignItems="center" gap="xs" paddingVertical="xs">
        <Icon
          name={icon}
          size={24}
          color={isSelected ? 'accent' : 'text'}
          isOutlined={isSelected === false}
        />
        <Text variant="caption" numberOfLines={1} style={{ maxWidth: '100%' }}>
          {label}
        </Text>
      </YStack>
    </Pressable>
  );
}

interface DetailsActionRowProps {
  children: ReactNode;
}

/** Gives each child an equal width, in as few rows as their labels allow. */
export function DetailsActionRow({ children }: DetailsActionRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const actions = Children.toArray(children);
  const rowWidth = useColumnWidth() - 2 * SPACE.sm;
  const maxColumnCount = Math.max(1, Math.floor(rowWidth / (ACTION_MIN_WIDTH * fontScale)));
  const columnCount = Math.ceil(actions.length / Math.ceil(actions.length / maxColumnCount));

  return (
    <XStack flexWrap="wrap" justifyContent="center" rowGap="xs" marginHorizontal={-SPACE.sm}>
      {Children.map(actions, (action) => (
        <View width={`${Math.floor(100 / columnCount)}%`}>{action}</View>
      ))}
    </XStack>
  );
}
