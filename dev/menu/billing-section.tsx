import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SettingsRow, ToggleRow } from '@/components/ui/settings-row';
import { synchronizeEntitlement } from '@/lib/billing/billing-plugin';

import type { BillingMode } from '../fakes/fake-billing-gateway';
import { DevSection, type DevSectionProps } from './dev-section';

const MODE_OPTIONS: { value: BillingMode; label: string }[] = [
  { value: 'succeed', label: 'Purchases succeed' },
  { value: 'cancel', label: 'Purchases are cancelled' },
  { value: 'fail', label: 'Purchases fail' },
  { value: 'unavailable', label: 'Nothing is on sale' },
];

export function BillingSection({ controls }: DevSectionProps): ReactElement {
  const { billingGateway } = controls.fakes;
  const { mode } = useStore(billingGateway.store);
  const { mutate: setSubscriptionState, error } = useMutation({
    mutationFn: async (state: 'canceled' | 'expired') => {
      const receipt = await billingGateway.entitlement();
      if (!receipt) throw new Error('Buy Plus on this device first.');
      await billingGateway.setSubscriptionState(state);
      const session = await controls.runtime.sessionManager.getSession();
      if (session) await synchronizeEntitlement(session);
    },
    onSuccess: () => controls.setMenuOpen(false),
  });

  return (
    <DevSection title="Morrow Plus" error={error}>
      {MODE_OPTIONS.map(({ value, label }) => (
        <ToggleRow
          key={value}
          role="radio"
          label={label}
          isChecked={value === mode}
          onChange={() => billingGateway.store.setState({ mode: value })}
        />
      ))}
      <SettingsRow
        label="Cancel the renewal"
        trailing={null}
        onPress={() => setSubscriptionState('canceled')}
      />
      <SettingsRow
        label="End the subscription now"
        trailing={null}
        onPress={() => setSubscriptionState('expired')}
      />
    </DevSection>
  );
}
