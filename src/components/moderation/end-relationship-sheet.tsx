import type { ReactElement } from 'react';

import {
  ConfirmMutationSheet,
  type ConfirmMutationSheetProps,
} from '@/components/ui/confirm-mutation-sheet';
import { useEndRelationship, type RelationshipOperation } from '@/hooks/queries/use-moderation';

interface EndRelationshipSheetProps extends Omit<ConfirmMutationSheetProps, 'mutation'> {
  personId: string;
  sendRequest: RelationshipOperation;
  onSuccess: () => void;
}

/** Confirms a removal or a block. */
export function EndRelationshipSheet({
  personId,
  sendRequest,
  onSuccess,
  ...sheetProps
}: EndRelationshipSheetProps): ReactElement {
  const mutation = useEndRelationship(personId, sendRequest, onSuccess);
  return <ConfirmMutationSheet {...sheetProps} isDestructive mutation={mutation} />;
}
