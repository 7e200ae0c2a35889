import { StackActions, useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmMutationSheet } from '@/components/ui/confirm-mutation-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { Panel, RowGroup } from '@/components/ui/panel';
import { SettingsRow } from '@/components/ui/settings-row';
import { Totals } from '@/components/ui/totals';
import { useImportCommand } from '@/hooks/queries/use-import-mutations';
import { useDateContext } from '@/hooks/use-clock';
import { formatDate, formatTime } from '@/lib/format/dates';
import { listMarkTotals } from '@/lib/format/imports';
import { getDeviceDateTime } from '@/lib/time-zone';

import { ImportLinks } from './import-links';
import type { ImportProps } from './import-row';

function UndoRow({ summary: { id, undoableUntil } }: ImportProps): ReactElement | null {
  const mutation = useImportCommand(id, 'undo');
  const dateContext = useDateContext();
  const [isOpen, setIsOpen] = useState(false);
  if (undoableUntil === null) return null;

  const { date, time } = getDeviceDateTime(Date.parse(undoableUntil));
  return (
    <RowGroup>
      <SettingsRow
        icon="history"
        label="Undo this import"
        description={`Until ${formatDate(date, dateContext, 'weekdayShort')} at ${formatTime(time, dateContext)}`}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmMutationSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Undo this import?"
        description="The follows, marks and loves that it added are removed. What you had before, or changed since, stays."
        confirmLabel="Undo import"
        isDestructive
        mutation={mutation}
      />
    </RowGroup>
  );
}

export function ImportResult({ summary }: ImportProps): ReactElement {
  const navigation = useNavigation();
  const { result } = summary;
  const followCount = result?.followCount ?? 0;
  const markTotals = result ? listMarkTotals(result) : [];
  const totals =
    followCount > 0 ? [{ count: followCount, label: 'followed' }, ...markTotals] : markTotals;
  const hasChanges = totals.length > 0;
  const changeText =
    followCount > 0
      ? 'New dates for what you follow are in My Brief.'
      : 'You will find it in History.';

  return (
    <YStack gap="md">
      <EmptyState
        isCompact
        artwork={<FannedCovers covers={['nightDesk', 'theSaltLine', 'signalLost']} />}
        title={hasChanges ? 'Your list is in' : 'Nothing new to add'}
        message={hasChanges ? changeText : 'Your follows and History are unchanged.'}
      />
      {hasChanges && (
        <Panel marginTop="sm">
          <Totals totals={totals} />
        </Panel>
      )}
      <YStack gap="sm">
        <Button
          label="Open My Brief"
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Brief' }))}
        />
        {markTotals.length > 0 && (
          <Button
            variant="secondary"
            label="Open History"
            onPress={() => navigation.navigate('History', { period: 'all_time' })}
          />
        )}
      </YStack>
      <ImportLinks summary={summary} />
      <UndoRow summary={summary} />
    </YStack>
  );
}
