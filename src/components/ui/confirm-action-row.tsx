import { useState, type ReactElement } from 'react';

import type { IconName } from '@/components/icons/icon';

import { ConfirmMutationSheet, type ConfirmMutationSheetProps } from './confirm-mutation-sheet';
import { SettingsRow } from './settings-row';

interface ConfirmActionRowProps extends Omit<ConfirmMutationSheetProps, 'isOpen' | 'onClose'> {
  label: string;
  icon?: IconName;
}

/** A row that runs `mutation` after a confirmation. */
export function ConfirmActionRow({
  icon,
  label,
  ...sheetProps
}: ConfirmActionRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        isDestructive={sheetProps.isDestructive}
        trailing={null}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmMutationSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
