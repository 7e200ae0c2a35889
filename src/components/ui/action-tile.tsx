import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '@/components/icons/icon';
import { useColumnWidth } from '@/hooks/use-layout';

import { Pressable } from './pressable';
import { Text } from './text';

// A tile's share of the column, gutters included, that fits nine characters at font scale 1.
const MIN_WIDTH_PER_TILE = 85;

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  return (
    <Pressable accessibilityLabel={label} onPress={() => onPress()} style={{ flexGrow: 1 }}>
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
        <Icon name={icon} size={22} color="accent" />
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

/** Lays out one tile per child: in a single row if all fit, otherwise two to a row. */
export function ActionTileRow({ children }: ActionTileRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const tiles = Children.toArray(children);
  const isSingleRow = useColumnWidth() / fontScale >= tiles.length * MIN_WIDTH_PER_TILE;

  return (
    <XStack flexWrap="wrap" gap="sm">
      {Children.map(tiles, (tile) => (
        <View flexGrow={1} flexBasis={isSingleRow ? 0 : '40%'}>
          {tile}
        </View>
      ))}
    </XStack>
  );
}
