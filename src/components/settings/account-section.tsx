import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';

import { ConfirmActionRow } from '@/components/ui/confirm-action-row';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';
import { SettingsRow } from '@/components/ui/settings-row';
import { useDeleteAccount } from './use-account-data';
import { useSubscription } from '@/hooks/queries/use-billing';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { useDateContext } from '@/hooks/use-clock';
import { formatSubscription, PLAN_LABELS } from '@/lib/format/subscription';

import { ExportRow } from './export-row';

const DELETION_WARNING =
  'Your follows, progress, friendships and shared links are deleted for good. Other people keep their own lists. This can’t be undone.';
const HOUSEHOLD_WARNING =
  'You leave your household. Its profiles are deleted too if no other member has an account.';
const SUBSCRIPTION_WARNING =
  'Deleting doesn’t cancel Morrow Plus. Cancel it in your phone’s store account to stop the payments.';

export function AccountSection(): ReactElement {
  const { navigate } = useNavigation();
  const { plan, isHouseholdMember } = useCurrentUser();
  const dateContext = useDateContext();
  const { data: subscription } = useSubscription();
  const deletion = useDeleteAccount();
  const isRenewing = subscription ? subscription.purchase?.isRenewing : plan === 'paid';
  const warnings = [
    DELETION_WARNING,
    isHouseholdMember && HOUSEHOLD_WARNING,
    isRenewing && SUBSCRIPTION_WARNING,
  ];

  return (
    <>
      <SectionHeader title="Your account" />
      <RowGroup>
        <SettingsRow
          label="Subscription"
          description={subscription && formatSubscription(subscription, dateContext)}
          value={PLAN_LABELS[plan]}
          onPress={() => navigate('Paywall')}
        />
        <ExportRow
          kind="account"
          label="Export my data"
          description="Everything Morrow stores about you"
        />
        <ConfirmActionRow
          label="Delete my account"
          title="Delete your account?"
          description={warnings.filter(Boolean).join('\n\n')}
          confirmLabel="Delete for good"
          isDestructive
          mutation={deletion}
        />
      </RowGroup>
    </>
  );
}
