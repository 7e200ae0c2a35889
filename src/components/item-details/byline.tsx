import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { XStack } from 'tamagui';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { ItemCredit, ItemDetails } from '@/lib/api/generated';
import { getByline } from '@/lib/format/item';
import { formatCount } from '@/lib/format/text';

const MAX_NAME_COUNT = 2;
/** Extends a name's touch target over the lines around it, which are not interactive. */
const LINK_STYLE = { flexShrink: 1, marginVertical: -13, paddingVertical: 13 };

function MakerName({ name, creatorId }: Pick<ItemCredit, 'name' | 'creatorId'>): ReactElement {
  const navigation = useNavigation();
  const text = (
    <Text
      variant="meta"
      font="semibold"
      color={creatorId ? 'accent' : 'text'}
      numberOfLines={3}
      flexShrink={1}
    >
      {name}
    </Text>
  );
  if (!creatorId) return text;

  return (
    <Pressable
      hasText
      role="link"
      feedback="opacity"
      style={LINK_STYLE}
      onPress={() => navigation.navigate('Creator', { creatorId })}
    >
      {text}
    </Pressable>
  );
}

interface BylineProps {
  item: ItemDetails;
}

/** "Directed by Anouk Ferrand", where a name opens that creator's page. */
export function Byline({ item }: BylineProps): ReactElement | null {
  const byline = getByline(item);
  if (!byline) return null;

  const { prefix, makers } = byline;
  const namedMakers = makers.length > MAX_NAME_COUNT ? makers.slice(0, 1) : makers;
  const otherCount = makers.length - namedMakers.length;
  return (
    <XStack flexWrap="wrap" alignItems="center" columnGap={3} zIndex={1}>
      <Text variant="meta">{prefix}</Text>
      {namedMakers.map(({ name, creatorId }, index) => (
        <Fragment key={name}>
          {index > 0 && <Text variant="meta">and</Text>}
          <MakerName name={name} creatorId={creatorId} />
        </Fragment>
      ))}
      {otherCount > 0 && <Text variant="meta">and {formatCount(otherCount, 'other')}</Text>}
    </XStack>
  );
}
