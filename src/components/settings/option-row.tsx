import { type ReactElement, useState } from 'react';

import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import { SettingsRow } from '@/components/ui/settings-row';

interface OptionRowProps<Value> {
  label: string;
  /** Shown in the sheet. */
  description: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet with the others. */
export function OptionRow<Value extends string>({
  label,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.value);

  return (
    <>
      <SettingsRow
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        {...sheetProps}
        title={label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
