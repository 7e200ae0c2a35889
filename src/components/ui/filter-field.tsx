import type { ReactElement, Ref } from 'react';

import { MAX_FILTER_LENGTH } from '@/lib/api/generated/constants.gen';
import type { TextInputHandle } from '@/services/sheet-text-input';

import { IconButton } from './icon-button';
import { TextField } from './text-field';

interface FilterFieldProps {
  value: string;
  onChange: (value: string) => void;
  /** Shown as the placeholder. */
  label?: string;
  maxLength?: number;
  ref?: Ref<TextInputHandle>;
}

/** A search field whose results follow the text as it is typed. */
export function FilterField({
  value,
  onChange,
  label = 'Filter this list',
  maxLength = MAX_FILTER_LENGTH,
  ref,
}: FilterFieldProps): ReactElement {
  return (
    <TextField
      ref={ref}
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      maxLength={maxLength}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      trailing={
        value !== '' && (
          <IconButton
            icon="clear"
            variant="plain"
            color="textMuted"
            accessibilityLabel="Clear filter"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
