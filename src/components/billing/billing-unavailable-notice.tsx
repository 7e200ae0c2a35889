import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SectionNotice } from '@/components/ui/section-notice';
import { useCurrentUser } from '@/hooks/queries/use-current-user';

const TITLE = 'Plus isn’t on sale in this version';

export function BillingUnavailableNotice(): ReactElement {
  const navigation = useNavigation();
  const { followCount, followLimit } = useCurrentUser();

  if (followLimit !== null && followCount >= followLimit) {
    return (
      <SectionNotice
        icon="info"
        title={TITLE}
        message="You can unfollow titles to make room. Your progress is kept."
        action={{
          label: 'Open My List',
          onPress: () => navigation.dispatch(StackActions.popTo('MyList')),
        }}
      />
    );
  }
  return (
    <SectionNotice
      icon="info"
      title={TITLE}
      message="Everything on the free plan keeps working."
      action={{ label: 'Done', onPress: navigation.goBack }}
    />
  );
}
