import { View } from '@tamagui/core';
import type { ReactElement, ReactNode } from 'react';

import { PopularItemList } from '@/components/items/popular-item-list';
import { EmptyState } from '@/components/ui/empty-state';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { useIsWide } from '@/hooks/use-layout';

import { SetupChecklist } from './setup-checklist';

const NO_FOLLOWS_TEXT = {
  title: 'Follow your first release',
  message: 'Type a title or a name, or paste a link.\nWe’ll tell you the day it comes out.',
};
const NO_RELEASES_TEXT = {
  title: 'No new dates yet',
  message: 'What you follow is in My List. Releases will show here once they are announced.',
};

interface EmptyBriefProps {
  hasFollows: boolean;
  header?: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** Replaces a brief without entries, and offers popular titles to follow. */
export function EmptyBrief({ hasFollows, header, onRefresh }: EmptyBriefProps): ReactElement {
  const { isSetupPending } = useCurrentUser();
  const hasTwoColumns = useIsWide() && isSetupPending;
  const columnProps = hasTwoColumns ? { flexGrow: 1, flexBasis: 0, flexShrink: 1 } : undefined;

  return (
    <PopularItemList
      header={
        <>
          {header}
          <View flexDirection={hasTwoColumns ? 'row' : 'column'} columnGap="xxl">
            <View {...columnProps} justifyContent="center">
              <EmptyState
                isCompact
                artwork={<FannedCovers />}
                {...(hasFollows ? NO_RELEASES_TEXT : NO_FOLLOWS_TEXT)}
              />
            </View>
            <View {...columnProps}>
              <SetupChecklist />
            </View>
          </View>
        </>
      }
      onRefresh={onRefresh}
    />
  );
}
