import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { ToggleRow } from './settings-row';
import { Sheet, type SheetProps } from './sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const handleValueSelect = (selectedValue: Value): void => {
    sheetProps.onClose();
    onChange(selectedValue);
  };

  return (
    <Sheet {...sheetProps}>
      <YStack role="radiogroup">
        {options.map((option) => (
          <ToggleRow
            key={option.value}
            role="radio"
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onChange={() => handleValueSelect(option.value)}
          />
        ))}
      </YStack>
    </Sheet>
  );
}
