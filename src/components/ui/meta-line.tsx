import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { View } from '@tamagui/core';

import { Icon, type IconName } from '@/components/icons/icon';
import { useHasLargeText } from '@/hooks/use-layout';

import { Text, TEXT_STYLES } from './text';

interface MetaLineProps {
  text?: string | null;
  icon?: IconName;
  /** Rendered before the icon. */
  chip?: ReactNode;
  isAccented?: boolean;
}

/** One line of a row's metadata: an optional chip, an optional icon and text. */
export function MetaLine({ text, icon, chip, isAccented = false }: MetaLineProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const color = isAccented ? 'accent' : 'textMuted';
  const lineCount = chip ? 1 : 2;
  const firstLineHeight = TEXT_STYLES.meta.lineHeight * useWindowDimensions().fontScale;

  return (
    <XStack alignItems="center" flexWrap={hasLargeText && chip ? 'wrap' : 'nowrap'} gap={5}>
      {chip}
      {icon && (
        <View height={firstLineHeight} alignSelf="flex-start" justifyContent="center">
          <Icon name={icon} size={14} color={color} />
        </View>
      )}
      {text ? (
        <Text
          variant="meta"
          color={color}
          font={isAccented ? 'semibold' : 'regular'}
          numberOfLines={hasLargeText ? 3 : lineCount}
          flexShrink={1}
        >
          {text}
        </Text>
      ) : null}
    </XStack>
  );
}
