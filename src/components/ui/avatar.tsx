import { View } from '@tamagui/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getInitials } from '@/lib/format/text';
import type { AvatarColor } from '@/lib/theme/colors';
import { SIZE } from '@/lib/theme/metrics';

import { Text } from './text';

const FONT_SIZE_RATIO = 0.38;
const MIN_FONT_SIZE = 11;

interface AvatarProps {
  name: string;
  size?: number;
  /** Set by `PersonAvatar`. Creators keep the neutral fill. */
  color?: AvatarColor;
  /** Draws a person who is not selected. */
  isMuted?: boolean;
  /** 1 for users and 2 for creators. */
  initialCount?: number;
  /** Drawn over the initials once it has loaded. */
  imageUrl?: string | null;
  /** For a brand's logo. */
  isSquare?: boolean;
}

export function Avatar({
  name,
  size = SIZE.sm,
  color,
  isMuted = false,
  initialCount = 1,
  imageUrl,
  isSquare = false,
}: AvatarProps): ReactElement {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * FONT_SIZE_RATIO));
  const neutralFill = isMuted ? 'surfaceRaised' : 'control';
  const neutralText = isMuted ? 'textMuted' : 'text';

  return (
    <View
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      borderRadius={isSquare ? 'lg' : 'full'}
      backgroundColor={color ?? neutralFill}
    >
      <Text
        font="bold"
        color={color ? 'onAvatar' : neutralText}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {getInitials(name, initialCount)}
      </Text>
      {imageUrl ? (
        <Image source={imageUrl} recyclingKey={imageUrl} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
