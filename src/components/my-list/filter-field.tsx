import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';

const MAX_FILTER_LENGTH = 200;

interface FilterFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function FilterField({ value, onChange }: FilterFieldProps): ReactElement {
  return (
    <TextField
      label="Filter this list"
      isLabelHidden
      placeholder="Filter this list"
      icon="search"
      value={value}
      onChangeText={onChange}
      maxLength={MAX_FILTER_LENGTH}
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
