import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from '@/components/icons/icon';
import { useHasLargeText } from '@/hooks/use-layout';

import { CheckCircle } from './check-circle';
import { DISABLED_OPACITY, Pressable } from './pressable';
import { Switch } from './switch';
import { Text } from './text';

interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Rendered before the label, such as an avatar. */
  leading?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface RowContentProps extends RowLabelProps {
  value?: string;
  trailing?: ReactNode;
}

function RowContent({
  label,
  description,
  icon,
  leading,
  isDestructive,
  isDisabled,
  value,
  trailing,
}: RowContentProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <XStack
      minHeight={48}
      alignItems="center"
      gap="md"
      paddingVertical={9}
      opacity={isDisabled ? DISABLED_OPACITY : 1}
    >
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <YStack flex={1} gap={1}>
        <Text variant="rowLabel" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {description ? <Text variant="meta">{description}</Text> : null}
        {value && hasLargeText ? <Text color="textMuted">{value}</Text> : null}
      </YStack>
      <XStack maxWidth="60%" alignItems="center" gap="sm">
        {value && !hasLargeText ? (
          <Text color="textMuted" numberOfLines={1} flexShrink={1}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </XStack>
    </XStack>
  );
}

interface SettingsRowProps extends RowContentProps {
  /** Makes the row a button. It ends in a chevron unless `trailing` is set or null. */
  onPress?: () => void;
}

export function SettingsRow({ onPress, ...contentProps }: SettingsRowProps): ReactElement {
  if (!onPress) return <RowContent {...contentProps} />;

  const { trailing = <Icon name="chevronRight" size={14} color="textMuted" /> } = contentProps;
  return (
    <Pressable
      hasText
      feedback="opacity"
      disabled={contentProps.isDisabled}
      onPress={() => onPress()}
    >
      <RowContent {...contentProps} trailing={trailing} />
    </Pressable>
  );
}

interface ToggleRowProps extends RowLabelProps {
  /** `switch` shows a switch; `checkbox` and `radio` show a check circle. */
  role?: 'switch' | 'checkbox' | 'radio';
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function ToggleRow({
  role = 'switch',
  isChecked,
  onChange,
  ...labelProps
}: ToggleRowProps): ReactElement {
  const indicator =
    role === 'switch' ? (
      <Switch isChecked={isChecked} />
    ) : (
      <CheckCircle isChecked={isChecked} size={28} />
    );

  return (
    <Pressable
      role={role}
      accessibilityLabel={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={isChecked}
      feedback="opacity"
      disabled={labelProps.isDisabled}
      onPress={() => onChange(!isChecked)}
    >
      <RowContent {...labelProps} trailing={indicator} />
    </Pressable>
  );
}
