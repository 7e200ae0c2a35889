import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useHasLargeText } from '@/hooks/use-layout';
import { blockUser, type Person } from '@/lib/api/generated';
import { formatShortName } from '@/lib/format/friends';
import { showToast } from '@/lib/toast';

import { EndRelationshipSheet } from './end-relationship-sheet';
import { RemovalSheet, type Removal } from './removal-sheet';
import { ReportSheet } from './report-sheet';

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
  const [openSheet, setOpenSheet] = useState<'remove' | 'block' | null>(null);
  // The report can open on top of the removal sheet.
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { id, displayName } = person;
  const shortName = formatShortName(person);
  const flex = hasLargeText ? undefined : 1;
  const closeSheet = (): void => setOpenSheet(null);
  const openReport = (): void => setIsReportOpen(true);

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
            variant="danger"
            flex={flex}
            onPress={() => setOpenSheet('remove')}
          />
        )}
        <Button label="Block" variant="danger" flex={flex} onPress={() => setOpenSheet('block')} />
        <Button label="Report" variant="secondary" flex={flex} onPress={openReport} />
      </View>
      {removal && (
        <RemovalSheet
          person={person}
          removal={removal}
          isOpen={openSheet === 'remove'}
          onReport={openReport}
          onSuccess={handleSuccess}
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
      <ReportSheet person={person} isOpen={isReportOpen} onClose={() => setIsReportOpen(false)} />
    </>
  );
}
