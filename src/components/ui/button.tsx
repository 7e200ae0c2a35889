import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icons/icon';
import type { ColorName } from '@/lib/theme/colors';
import { SIZE } from '@/lib/theme/metrics';

import { DISABLED_OPACITY, Pressable } from './pressable';
import { Spinner } from './spinner';
import { Text } from './text';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'overlay';

export const BUTTON_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  danger: { fill: 'surfaceRaised', content: 'danger' },
  plain: { content: 'accent' },
  overlay: { fill: 'overlay', content: 'onOverlay' },
};

/** A labeled callback that another component renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** The share of a row's width that the button takes. */
  flex?: number;
  /** Where a label that is narrower than the touch target lies within it. */
  justifyContent?: 'flex-start' | 'center' | 'flex-end';
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  flex,
  justifyContent = 'center',
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { fill, content } = BUTTON_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      feedback={fill ? 'scale' : 'opacity'}
      onPress={() => onPress()}
      style={{ flex }}
    >
      <XStack
        // It matches the height of a row. In a centered column, Yoga would grow it to the column's.
        flexGrow={flex && !isSmall ? 1 : 0}
        minHeight={isSmall ? SIZE.sm : SIZE.lg}
        alignItems="center"
        justifyContent={justifyContent}
        gap={isSmall ? 6 : 7}
        paddingHorizontal={fill ? 'md' : 0}
        paddingVertical={6}
        borderRadius="lg"
        backgroundColor={fill}
        opacity={isDisabled ? DISABLED_OPACITY : 1}
      >
        {isLoading && <Spinner color={content} />}
        {icon && !isLoading && <Icon name={icon} size={isSmall ? 16 : 18} color={content} />}
        <Text
          variant={isSmall ? 'label' : 'rowTitle'}
          color={content}
          textAlign="center"
          flexShrink={1}
        >
          {label}
        </Text>
      </XStack>
    </Pressable>
  );
}
