import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { DayCount } from '@/components/items/day-count';
import { ItemRow } from '@/components/items/item-row';
import { ReleaseLines } from '@/components/items/release-lines';
import { MetaLine } from '@/components/ui/meta-line';
import { SectionHeader } from '@/components/ui/section-header';
import { SectionNotice } from '@/components/ui/section-notice';
import type { CreatorDetails, CreatorKind } from '@/lib/api/generated';

const EMPTY_TITLES: Partial<Record<CreatorKind, string>> = {
  author: 'No new book announced',
  artist: 'No new album announced',
};

interface UpcomingWorksSectionProps {
  creator: CreatorDetails;
}

export function UpcomingWorksSection({ creator }: UpcomingWorksSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const { upcomingWorks, isFollowed, kind, name } = creator;
  const isEmpty = upcomingWorks.length === 0;
  if (isEmpty && kind === 'performer') return null;

  return (
    <>
      <SectionHeader title="Upcoming" />
      {isEmpty && (
        <SectionNotice
          icon="calendar"
          title={EMPTY_TITLES[kind] ?? 'Nothing new announced'}
          message={
            isFollowed
              ? 'The next release will show in your brief.'
              : 'Follow to hear about the next release.'
          }
        />
      )}
      <YStack gap="sm">
        {upcomingWorks.map((work) => (
          <ItemRow
            key={work.id}
            item={work}
            accessory={<DayCount release={work.nextRelease} />}
            onPress={() => navigation.navigate('Item', { itemId: work.id })}
          >
            {work.role ? <MetaLine text={work.role} /> : null}
            {work.nextRelease && (
              <ReleaseLines
                item={{ ...work, subtitle: work.subtitle === name ? null : work.subtitle }}
                release={work.nextRelease}
              />
            )}
          </ItemRow>
        ))}
      </YStack>
    </>
  );
}
