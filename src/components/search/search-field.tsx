import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement, Ref } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { useHasLargeText } from '@/hooks/use-layout';
import type { TextInputHandle } from '@/services/sheet-text-input';

interface SearchFieldProps {
  text: string;
  isOpen: boolean;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onClose: () => void;
  ref: Ref<TextInputHandle>;
}

export function SearchField({
  text,
  isOpen,
  onChangeText,
  onFocus,
  onClose,
  ref,
}: SearchFieldProps): ReactElement {
  const hasLargeText = useHasLargeText();
  // A large label would leave the field room for five characters.
  const doneButton = hasLargeText ? (
    <IconButton icon="check" accessibilityLabel="Done" onPress={onClose} />
  ) : (
    <Button label="Done" variant="plain" onPress={onClose} />
  );

  return (
    <XStack alignItems="center" gap="md" paddingHorizontal="lg" paddingBottom={6}>
      <View flex={1}>
        <TextField
          ref={ref}
          label="Quick Add"
          isLabelHidden
          placeholder={hasLargeText ? 'Add a title' : 'Add a title, name or link'}
          icon={isOpen ? 'search' : 'plus'}
          iconColor={isOpen ? 'textMuted' : 'accent'}
          value={text}
          onChangeText={onChangeText}
          onFocus={onFocus}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            text !== '' && (
              <IconButton
                icon="clear"
                variant="plain"
                color="textMuted"
                accessibilityLabel="Clear text"
                onPress={() => onChangeText('')}
              />
            )
          }
        />
      </View>
      {isOpen && doneButton}
    </XStack>
  );
}
