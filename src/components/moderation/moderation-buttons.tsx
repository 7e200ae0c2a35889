import { useState, type ReactElement } from 'react';
import { View } from 'tamagui';

import { Button } from '@/components/ui/button';
import { useHasLargeText } from '@/hooks/use-layout';
import type { RelationshipOperation } from '@/hooks/use-moderation';
import { blockUser, type Person } from '@/lib/api/generated';
import { formatShortName } from '@/lib/format/friends';
import { showToast } from '@/lib/toast';

import { EndRelationshipSheet } from './end-relationship-sheet';
import { ReportSheet } from './report-sheet';

interface Removal {
  title: string;
  /** States the consequence of the removal. */
  description: string;
  sendRequest: RelationshipOperation;
}

export interface ModerationButtonsProps {
  person: Person;
  /** Omit it to hide Remove. */
  removal?: Removal;
  /** Called after a removal or a block. */
  onDone?: () => void;
}

/** Remove, Block and Report, each with its sheet. The first two also purge the person's cached data. */
export function ModerationButtons({
  person,
  removal,
  onDone,
}: ModerationButtonsProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const [openSheet, setOpenSheet] = useState<'remove' | 'block' | 'report' | null>(null);
  const { id, displayName } = person;
  const shortName = formatShortName(person);
  const flex = hasLargeText ? undefined : 1;
  const closeSheet = (): void => setOpenSheet(null);

  function handleSuccess(message: string): void {
    closeSheet();
    showToast(message);
    onDone?.();
  }

  return (
    <>
      <View flexDirection={hasLargeText ? 'column' : 'row'} gap="sm">
        {removal && (
          <Button
            label="Remove"
            variant="secondary"
            flex={flex}
            onPress={() => setOpenSheet('remove')}
          />
        )}
        <Button label="Block" variant="danger" flex={flex} onPress={() => setOpenSheet('block')} />
        <Button
          label="Report"
          variant="danger"
          flex={flex}
          onPress={() => setOpenSheet('report')}
        />
      </View>
      {removal && (
        <EndRelationshipSheet
          personId={id}
          title={removal.title}
          description={removal.description}
          confirmLabel={`Remove ${shortName}`}
          isOpen={openSheet === 'remove'}
          sendRequest={removal.sendRequest}
          onSuccess={() => handleSuccess(`Removed ${shortName}`)}
          onClose={closeSheet}
        />
      )}
      <EndRelationshipSheet
        personId={id}
        title={`Block ${displayName}?`}
        description="You will no longer see each other on Morrow. Your recommendations are deleted and anything you watch or read together ends. They won’t be told."
        confirmLabel={`Block ${shortName}`}
        isOpen={openSheet === 'block'}
        sendRequest={blockUser}
        onSuccess={() => handleSuccess(`Blocked ${shortName}`)}
        onClose={closeSheet}
      />
      <ReportSheet person={person} isOpen={openSheet === 'report'} onClose={closeSheet} />
    </>
  );
}
