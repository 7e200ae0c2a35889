import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { ConfirmMutationSheet } from '@/components/ui/confirm-mutation-sheet';
import type { Household } from '@/lib/api/generated';
import { formatList } from '@/lib/format/text';
import { formatNames } from '@/lib/format/viewing-groups';

import { AssignmentOffer } from './assignment-offer';
import { useJoinCodeSharing } from './use-join-code-sharing';
import { useLeaveConfirmation } from './use-leave-confirmation';

const MAX_TITLE_COUNT = 2;

interface NoticeProps {
  household: Household;
}

/** For a user who sees no other member. */
function SingleMemberNotice({ household }: NoticeProps): ReactElement {
  const { shareJoinCode } = useJoinCodeSharing(household);
  const leaveConfirmation = useLeaveConfirmation(household);
  const [isLeaving, setIsLeaving] = useState(false);

  if (household.blockedMembers.length === 0) {
    return (
      <Banner
        icon="userPlus"
        title="Only you so far"
        message="Invite the people you live with."
        action={{ label: 'Send code', onPress: shareJoinCode }}
      />
    );
  }
  return (
    <>
      <Banner
        icon="warning"
        title={`You blocked ${formatNames(household.blockedMembers)}`}
        message="They are still in this household, so anyone who uses the code joins them too."
        action={{ label: 'Leave', onPress: () => setIsLeaving(true) }}
      />
      <ConfirmMutationSheet
        {...leaveConfirmation}
        isOpen={isLeaving}
        onClose={() => setIsLeaving(false)}
      />
    </>
  );
}

function UnfollowedItemsNotice({
  household: { unfollowedItems },
}: NoticeProps): ReactElement | null {
  const navigation = useNavigation();
  const [firstItem] = unfollowedItems;
  if (!firstItem) return null;

  const titles = formatList(
    unfollowedItems.map(({ title }) => title),
    MAX_TITLE_COUNT,
  );
  return (
    <Banner
      icon="bellOff"
      title={`Not on your list: ${titles}`}
      message="You had no free follow left. You get the group’s marks, but no alerts until you follow."
      action={{
        label: 'Open',
        onPress: () => navigation.navigate('Item', { itemId: firstItem.id }),
      }}
    />
  );
}

export function HouseholdNotices({ household }: NoticeProps): ReactElement {
  return (
    <>
      {household.members.length === 1 && <SingleMemberNotice household={household} />}
      <UnfollowedItemsNotice household={household} />
      <AssignmentOffer />
    </>
  );
}
