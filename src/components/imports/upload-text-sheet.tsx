import { useState, type ComponentProps, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';

interface UploadTextSheetProps extends Omit<SheetProps, 'children'> {
  field: ComponentProps<typeof TextField>;
  submitLabel: string;
  isPending: boolean;
  onSubmit: (text: string) => void;
}

/** Asks for one text field of an upload. The text is kept while the sheet is closed. */
export function UploadTextSheet({
  field,
  submitLabel,
  isPending,
  onSubmit,
  ...sheetProps
}: UploadTextSheetProps): ReactElement {
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';

  function submitText(): void {
    if (!isEmpty && !isPending) onSubmit(text);
  }

  return (
    <Sheet {...sheetProps}>
      <TextField
        {...field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={field.multiline ? undefined : submitText}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={submitLabel} isDisabled={isEmpty} isLoading={isPending} onPress={submitText} />
    </Sheet>
  );
}
