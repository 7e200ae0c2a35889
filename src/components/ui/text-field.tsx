import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { XStack, YStack } from '@tamagui/stacks';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Icon, type IconName } from '@/components/icons/icon';
import { useActiveThemeName, useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-runtime';
import type { ColorName } from '@/lib/theme/colors';
import { FONT_FAMILIES } from '@/lib/theme/fonts';
import { SIZE, SPACE } from '@/lib/theme/metrics';
import type { TextInputHandle } from '@/services/sheet-text-input';

import { ErrorText } from './error-text';
import { Text } from './text';

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: SIZE.lg,
    paddingVertical: SPACE.md,
    paddingLeft: 0,
    paddingRight: SPACE.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 96, lineHeight: 22, textAlignVertical: 'top' },
  code: { fontFamily: FONT_FAMILIES.mono, letterSpacing: 2 },
});

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Exposes `label` to screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces `hint` while it is set. */
  error?: string;
  hint?: string;
  /** Uses the monospaced font. */
  isCode?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInputHandle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  iconColor = 'textMuted',
  error,
  hint,
  isCode = false,
  trailing,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const themeName = useActiveThemeName();
  const { SheetTextInput } = useServices();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? SheetTextInput : TextInput;
  const inputRef = useRef<TextInputHandle | null | undefined>(null);

  useImperativeHandle(
    ref,
    () => ({ focus: () => inputRef.current?.focus(), blur: () => inputRef.current?.blur() }),
    [],
  );

  return (
    <YStack gap={6}>
      {!isLabelHidden && (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <XStack
        alignItems="center"
        gap={10}
        paddingLeft={14}
        paddingRight={2}
        borderRadius="lg"
        backgroundColor={isInSheet ? 'surfaceRaised' : 'surface'}
      >
        {icon && <Icon name={icon} size={18} color={error ? 'danger' : iconColor} />}
        <Input
          ref={(input: TextInputHandle | null | undefined) => {
            inputRef.current = input;
          }}
          aria-label={label}
          keyboardAppearance={themeName}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          selectionColor={Platform.select({ ios: colors.accent, default: colors.control })}
          selectionHandleColor={colors.accent}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isCode && styles.code,
            { color: colors.text },
          ]}
          {...inputProps}
        />
        {trailing}
      </XStack>
      <ErrorText message={error} variant="meta" />
      {hint && !error ? <Text variant="meta">{hint}</Text> : null}
    </YStack>
  );
}
