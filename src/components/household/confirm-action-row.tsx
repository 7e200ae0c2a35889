import { useState, type ReactElement } from 'react';

import type { IconName } from '@/components/icons/icon';
import { SettingsRow } from '@/components/ui/settings-row';
import { ConfirmMutationSheet } from '@/components/viewing-groups/confirm-mutation-sheet';
import type { GroupMutation } from '@/hooks/use-group-mutation';

interface ConfirmActionRowProps {
  icon: IconName;
  label: string;
  /** States the consequence of confirming. */
  description: string;
  confirmLabel: string;
  isDestructive?: boolean;
  mutation: GroupMutation;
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
      <ConfirmMutationSheet
        {...sheetProps}
        title={`${label}?`}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
