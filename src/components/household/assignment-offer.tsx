import type { ViewProps } from '@tamagui/core';
import type { ReactElement } from 'react';

import { EarlierMarksOffer } from '@/components/viewing-groups/earlier-marks-offer';
import { useSession } from '@/hooks/use-session';

import { useLastAssignment } from './use-assign-item';

/** Offers the earlier marks of the group that the user has just joined by an assignment. */
export function AssignmentOffer(viewProps: ViewProps): ReactElement | null {
  const { userId } = useSession();
  const assignment = useLastAssignment();
  if (!assignment?.memberIds.includes(userId) || assignment.memberIds.length === 1) return null;

  const { item, memberIds } = assignment;
  const coViewerIds = memberIds.filter((id) => id !== userId);
  return <EarlierMarksOffer key={item.id} item={item} coViewerIds={coViewerIds} {...viewProps} />;
}
