import { useState, type ReactElement } from 'react';
import { View } from 'tamagui';

import { Button } from '@/components/ui/button';
import { useHasLargeText } from '@/hooks/use-layout';
import { useApiClient } from '@/hooks/use-session';
import { blockUser, type Person } from '@/lib/api/generated';
import { showToast } from '@/lib/toast';

import { EndRelationshipSheet } from './end-relationship-sheet';
import { ReportSheet } from './report-sheet';

interface Removal {
  title: string;
  /** States the consequence of the removal. */
  description: string;
  onRemove: () => Promise<unknown>;
}

interface ModerationButtonsProps {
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
  const client = useApiClient();
  const hasLargeText = useHasLargeText();
  const [openSheet, setOpenSheet] = useState<'remove' | 'block' | 'report' | null>(null);
  const { id, displayName } = person;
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
          confirmLabel={`Remove ${displayName}`}
          isOpen={openSheet === 'remove'}
          sendRequest={removal.onRemove}
          onSuccess={() => handleSuccess(`Removed ${displayName}`)}
          onClose={closeSheet}
        />
      )}
      <EndRelationshipSheet
        personId={id}
        title={`Block ${displayName}?`}
        description="You will disappear from each other’s Morrow. Your recommendations are deleted and anything you watch or read together ends. They won’t be told."
        confirmLabel={`Block ${displayName}`}
        isOpen={openSheet === 'block'}
        sendRequest={() => blockUser({ client, path: { id }, throwOnError: true })}
        onSuccess={() => handleSuccess(`Blocked ${displayName}`)}
        onClose={closeSheet}
      />
      <ReportSheet person={person} isOpen={openSheet === 'report'} onClose={closeSheet} />
    </>
  );
}
