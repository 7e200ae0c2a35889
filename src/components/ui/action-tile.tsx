import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Icon, type IconName } from '@/components/icons/icon';
import { useColumnWidth } from '@/hooks/use-layout';
import type { ColorName } from '@/lib/theme/colors';

import { Pressable } from './pressable';
import { Text } from './text';

// Four labels of up to nine characters fit in this column width at font scale 1.
const SINGLE_ROW_MIN_WIDTH = 340;

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  iconColor?: ColorName;
  /** Makes the tile a toggle: an accent icon when true, an outlined one when false. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function ActionTile({
  icon,
  label,
  onPress,
  isSelected,
  iconColor = isSelected ? 'accent' : 'textMuted',
  accessibilityLabel = label,
}: ActionTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isSingleRow = useColumnWidth() / fontScale >= SINGLE_ROW_MIN_WIDTH;

  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={{ flexGrow: 1, flexBasis: isSingleRow ? 0 : '40%' }}
    >
      <YStack
        flexGrow={1}
        minHeight={62}
        alignItems="center"
        justifyContent="center"
        gap="xs"
        paddingVertical="sm"
        borderRadius="lg"
        backgroundColor="surface"
      >
        <Icon name={icon} size={22} color={iconColor} isOutlined={isSelected === false} />
        <Text variant="caption" textAlign="center">
          {label}
        </Text>
      </YStack>
    </Pressable>
  );
}

interface ActionTileRowProps {
  children: ReactNode;
}

export function ActionTileRow({ children }: ActionTileRowProps): ReactElement {
  return (
    <XStack flexWrap="wrap" gap="sm">
      {children}
    </XStack>
  );
}
