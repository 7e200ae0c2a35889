import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { IconName } from '@/components/icons/icon';
import { ItemRow } from '@/components/items/item-row';
import { IconButton } from '@/components/ui/icon-button';
import { MetaLine } from '@/components/ui/meta-line';
import { Text } from '@/components/ui/text';
import { useDateContext } from '@/hooks/use-clock';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { CatalogChange, CatalogChangeKind } from '@/lib/api/generated';
import {
  formatChangeDetail,
  formatChangeHeadline,
  type ChangeDetail,
} from '@/lib/format/catalog-changes';

const CHANGE_ICONS: Record<CatalogChangeKind, IconName> = {
  date_set: 'calendarCheck',
  date_moved: 'delay',
  time_changed: 'delay',
  reinstated: 'calendarCheck',
  canceled: 'calendarCancel',
  unlisted: 'warning',
  new_season: 'megaphone',
  new_work: 'megaphone',
  new_event: 'mapPin',
  new_offer: 'tv',
  trailer: 'playCircle',
  tickets: 'event',
};

function DetailLine({ previousDate, text }: ChangeDetail): ReactElement {
  if (!previousDate) return <Text variant="meta">{text}</Text>;
  return (
    <Text variant="meta" accessibilityLabel={`Was ${previousDate}, now ${text}`}>
      <Text variant="meta" style={{ textDecorationLine: 'line-through' }}>
        {previousDate}
      </Text>
      {'  now  '}
      <Text variant="meta" font="semibold" color="text">
        {text}
      </Text>
    </Text>
  );
}

interface CatalogChangeRowProps {
  change: CatalogChange;
}

export const CatalogChangeRow = memo(function CatalogChangeRow({
  change,
}: CatalogChangeRowProps): ReactElement {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const openUrl = useOpenUrl();
  const { kind, item, trailerUrl } = change;
  const detail = formatChangeDetail(change, dateContext);

  return (
    <ItemRow
      item={item}
      overline={
        <MetaLine isAccented icon={CHANGE_ICONS[kind]} text={formatChangeHeadline(change)} />
      }
      control={
        trailerUrl ? (
          <IconButton
            icon="play"
            accessibilityLabel={`Watch the trailer for ${item.title}`}
            onPress={() => openUrl(trailerUrl)}
          />
        ) : null
      }
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
    >
      {detail.venue ? <Text variant="meta">{detail.venue}</Text> : null}
      <DetailLine {...detail} />
    </ItemRow>
  );
});
