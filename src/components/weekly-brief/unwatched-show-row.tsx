import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ItemRow } from '@/components/items/item-row';
import { Chip } from '@/components/ui/chip';
import { MetaLine } from '@/components/ui/meta-line';
import type { UnwatchedShow } from '@/lib/api/generated';
import { formatProgress } from '@/lib/format/progress';
import { formatEpisodeCode } from '@/lib/format/releases';

export function UnwatchedShowRow({ item, progress }: UnwatchedShow): ReactElement {
  const { navigate } = useNavigation();
  const { airedCount, watchedCount, nextEpisode } = progress;

  return (
    <ItemRow
      item={item}
      accessory={<Chip label={`${airedCount - watchedCount} to go`} />}
      onPress={() => navigate('Item', { itemId: item.id })}
    >
      {nextEpisode && (
        <MetaLine
          icon="play"
          text={`Up next: ${formatEpisodeCode(nextEpisode.season, nextEpisode.number)}`}
        />
      )}
      <MetaLine text={formatProgress(item.category, progress)} />
    </ItemRow>
  );
}
