import type { ReactElement } from 'react';

import { Sheet, type SheetProps } from '@/components/ui/sheet';

import { ModerationButtons, type ModerationButtonsProps } from './moderation-buttons';

type ModerationSheetProps = ModerationButtonsProps &
  Pick<SheetProps, 'description' | 'isOpen' | 'onClose'>;

/** `ModerationButtons` under the name of `person`. It closes after a removal or a block. */
export function ModerationSheet({
  person,
  removal,
  onDone,
  ...sheetProps
}: ModerationSheetProps): ReactElement {
  function handleDone(): void {
    sheetProps.onClose();
    onDone?.();
  }

  return (
    <Sheet {...sheetProps} title={person.displayName}>
      <ModerationButtons person={person} removal={removal} onDone={handleDone} />
    </Sheet>
  );
}
