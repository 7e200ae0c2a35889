import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { Pressable } from '@/components/ui/pressable';
import { SettingsRow } from '@/components/ui/settings-row';
import { Switch } from '@/components/ui/switch';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/queries/use-current-user';
import { useDateContext } from '@/hooks/use-clock';
import { useHasLargeText } from '@/hooks/use-layout';
import type { SwitchableAlertKind } from '@/lib/api/generated';
import { formatHour } from '@/lib/format/dates';

import { HourSheet } from './hour-sheet';

interface TimedAlertRowProps {
  kind: SwitchableAlertKind;
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** An alert kind on the paid plan: the row sets its hour, and the switch turns it on and off. */
export function TimedAlertRow({
  kind,
  label,
  description,
  isChecked,
  onChange,
}: TimedAlertRowProps): ReactElement {
  const { alertHour, alertHoursByKind } = useCurrentUser();
  const updatePreferences = useUpdatePreferences();
  const dateContext = useDateContext();
  const hasLargeText = useHasLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hour = alertHoursByKind[kind] ?? alertHour;
  const hourLabel = formatHour(hour, dateContext);

  /** Selecting `alertHour` removes the override, so the kind follows later changes to it. */
  function setHour(selectedHour: number): void {
    updatePreferences({
      alertHourChanges: { [kind]: selectedHour === alertHour ? null : selectedHour },
    });
  }

  return (
    <XStack alignItems="center" gap="md">
      <View flex={1}>
        <SettingsRow
          label={label}
          description={description}
          value={isChecked && hasLargeText ? hourLabel : undefined}
          trailing={isChecked && !hasLargeText ? <Chip icon="clock" label={hourLabel} /> : null}
          onPress={isChecked ? () => setIsSheetOpen(true) : undefined}
        />
        <HourSheet
          isOpen={isSheetOpen}
          title={label}
          description="Choose when this alert arrives."
          value={hour}
          onChange={setHour}
          onClose={() => setIsSheetOpen(false)}
        />
      </View>
      <Pressable
        role="switch"
        accessibilityLabel={label}
        aria-checked={isChecked}
        feedback="opacity"
        onPress={() => onChange(!isChecked)}
      >
        <Switch isChecked={isChecked} />
      </Pressable>
    </XStack>
  );
}
