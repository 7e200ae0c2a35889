import { XStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { SettingsRow, ToggleRow } from '@/components/ui/settings-row';
import type { PushActionId } from '@/services/push-gateway';
import { compareText } from '@/lib/format/text';

import {
  isDeviceNotificationsSelected,
  isDeviceNotificationsSupported,
  setDeviceNotificationsSelected,
} from '../device-notifications';
import type { RecordedPush } from '../fakes/fake-push-gateway';
import { DevSection, type DevSectionProps } from './dev-section';

const MAX_ROW_COUNT = 6;

interface PushRowProps {
  push: RecordedPush;
  onAction?: (id: PushActionId) => void;
}

function PushRow({ push: { payload, actions }, onAction }: PushRowProps): ReactElement {
  return (
    <>
      <SettingsRow
        label={payload.title}
        description={`${payload.body}\n${format(payload.sendAt, 'EEE d MMM, HH:mm')}`}
        onPress={onAction && (() => onAction('open'))}
      />
      {onAction && actions.length > 0 && (
        <XStack gap="sm" paddingBottom="sm">
          {actions.map(({ id, label }) => (
            <Button
              key={id}
              label={label}
              variant="secondary"
              size="small"
              flex={1}
              onPress={() => onAction(id)}
            />
          ))}
        </XStack>
      )}
    </>
  );
}

export function PushSection({ controls }: DevSectionProps): ReactElement {
  const { backgroundTask, pushGateway } = controls.fakes;
  const { deliveredPushes, pendingPushes, isPermissionDenied } = useStore(pushGateway.store);
  const runTask = useMutation({ mutationFn: () => backgroundTask.runTask() });

  function fireAction(id: PushActionId, push: RecordedPush): void {
    controls.setMenuOpen(false);
    void pushGateway.fireAction(id, push.payload);
  }

  return (
    <>
      <DevSection title="Notifications" error={runTask.error}>
        {isDeviceNotificationsSupported && (
          <ToggleRow
            icon="bell"
            label="Use real notifications"
            description="They follow the phone’s own clock. Reloads the app."
            isChecked={isDeviceNotificationsSelected}
            onChange={setDeviceNotificationsSelected}
          />
        )}
        <ToggleRow
          icon="bellOff"
          label="Deny permission"
          isChecked={isPermissionDenied}
          isDisabled={isDeviceNotificationsSelected}
          onChange={(isDenied) => pushGateway.setPermissionDenied(isDenied)}
        />
        <SettingsRow
          icon="clock"
          label="Run the background task"
          value={runTask.isSuccess ? 'Done' : undefined}
          trailing={null}
          isDisabled={isDeviceNotificationsSelected || runTask.isPending}
          onPress={runTask.mutate}
        />
      </DevSection>
      {deliveredPushes.length > 0 && (
        <DevSection
          title="Delivered"
          description={`${deliveredPushes.length} in all, newest first`}
        >
          {deliveredPushes
            .slice(-MAX_ROW_COUNT)
            .reverse()
            .map((push, index) => (
              <PushRow key={index} push={push} onAction={(id) => fireAction(id, push)} />
            ))}
        </DevSection>
      )}
      {pendingPushes.length > 0 && (
        <DevSection title="Scheduled" description={`${pendingPushes.length} in all, soonest first`}>
          {[...pendingPushes]
            .sort((left, right) => compareText(left.payload.sendAt, right.payload.sendAt))
            .slice(0, MAX_ROW_COUNT)
            .map((push) => (
              <PushRow key={push.payload.dedupeKey} push={push} />
            ))}
        </DevSection>
      )}
    </>
  );
}
