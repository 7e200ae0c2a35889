import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';

import { SettingsRow, ToggleRow } from '@/components/ui/settings-row';
import type { SheetProps } from '@/components/ui/sheet';
import type { RelationshipOperation } from '@/hooks/queries/use-moderation';
import { blockUser, type Person } from '@/lib/api/generated';
import { formatShortName } from '@/lib/format/friends';

import { EndRelationshipSheet } from './end-relationship-sheet';

export interface Removal {
  title: string;
  /** States the consequence of the removal. */
  description: string;
  sendRequest: RelationshipOperation;
}

interface RemovalSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  person: Person;
  removal: Removal;
  onReport: () => void;
  onSuccess: (message: string) => void;
}

/** Confirms a removal. It offers Block and Report, because no screen lists a removed person. */
export function RemovalSheet({
  person,
  removal,
  isOpen,
  onClose,
  onReport,
  onSuccess,
}: RemovalSheetProps): ReactElement {
  const [isBlockSelected, setIsBlockSelected] = useState(false);
  const name = formatShortName(person);

  const sendRequests: RelationshipOperation = async (options) => {
    // The block is idempotent, so sending it first makes a retry safe.
    if (isBlockSelected) await blockUser(options);
    return removal.sendRequest(options);
  };

  function closeSheet(): void {
    setIsBlockSelected(false);
    onClose();
  }

  return (
    <EndRelationshipSheet
      personId={person.id}
      title={removal.title}
      description={removal.description}
      confirmLabel={isBlockSelected ? 'Remove and block' : `Remove ${name}`}
      isOpen={isOpen}
      sendRequest={sendRequests}
      onSuccess={() => onSuccess(`${isBlockSelected ? 'Removed and blocked' : 'Removed'} ${name}`)}
      onClose={closeSheet}
    >
      <YStack>
        <ToggleRow
          icon="block"
          label="Also block them"
          description="Hides you from each other on Morrow"
          isChecked={isBlockSelected}
          onChange={setIsBlockSelected}
        />
        <SettingsRow icon="warning" label="Report them first" onPress={onReport} />
      </YStack>
    </EndRelationshipSheet>
  );
}
