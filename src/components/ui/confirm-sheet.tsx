import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Button } from './button';
import { ErrorText } from './error-text';
import { Sheet, type SheetProps } from './sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  /** States the consequence of confirming. */
  description: string;
  confirmLabel: string;
  /** The sheet stays open, so that it can show `isPending` and `error`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: string;
  /** Options of the action, rendered above the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  isDestructive = false,
  isPending = false,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      <ErrorText message={error} />
      <YStack gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isPending}
          onPress={onConfirm}
        />
        <Button label="Cancel" variant="secondary" onPress={sheetProps.onClose} />
      </YStack>
    </Sheet>
  );
}
