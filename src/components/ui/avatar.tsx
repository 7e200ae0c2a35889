import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from 'tamagui';

import { getInitials } from '@/lib/format/text';
import { SIZE } from '@/lib/theme/metrics';

import { ROUND_TARGET_STYLE } from './icon-button';
import { Pressable } from './pressable';
import { Text } from './text';

const FONT_SIZE_RATIO = 0.38;
const MIN_FONT_SIZE = 11;

interface AvatarProps {
  name: string;
  size?: number;
  /** 1 for users and 2 for creators. */
  initialCount?: number;
  /** Drawn over the initials once it has loaded. */
  imageUrl?: string | null;
}

export function Avatar({
  name,
  size = SIZE.sm,
  initialCount = 1,
  imageUrl,
}: AvatarProps): ReactElement {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * FONT_SIZE_RATIO));

  return (
    <View
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      borderRadius="full"
      backgroundColor="control"
    >
      <Text font="bold" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.25 }}>
        {getInitials(name, initialCount)}
      </Text>
      {imageUrl ? (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

interface AvatarButtonProps {
  name: string;
  accessibilityLabel: string;
  onPress: () => void;
}

export function AvatarButton({
  name,
  accessibilityLabel,
  onPress,
}: AvatarButtonProps): ReactElement {
  return (
    <Pressable accessibilityLabel={accessibilityLabel} onPress={onPress} style={ROUND_TARGET_STYLE}>
      <Avatar name={name} />
    </Pressable>
  );
}
