import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { ItemDetails } from '@/lib/api/generated';
import { getByline } from '@/lib/format/item';
import { formatCount, formatList } from '@/lib/format/text';

const MAX_NAME_COUNT = 2;
const SPACE_WIDTH = 3;
/** Extends a name's touch target over the lines around it, which are not interactive. */
const LINK_STYLE = { flexShrink: 1, marginVertical: -13, paddingVertical: 13 };

interface BylineProps {
  item: ItemDetails;
}

/** "Directed by Anouk Ferrand", where a name opens that creator's page. */
export function Byline({ item }: BylineProps): ReactElement | null {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const byline = getByline(item);
  if (!byline) return null;

  const { prefix, credits } = byline;
  const links = credits
    .flatMap(({ name, creatorId }) => (creatorId ? { name, creatorId } : []))
    .slice(0, credits.length > MAX_NAME_COUNT ? 1 : MAX_NAME_COUNT);
  if (links.length === 0) {
    const names = credits.map(({ name }) => name);
    return (
      <Text variant="meta" numberOfLines={3}>
        {prefix}{' '}
        <Text variant="meta" font="semibold" color="text">
          {formatList(names, MAX_NAME_COUNT)}
        </Text>
      </Text>
    );
  }

  const otherCount = credits.length - links.length;
  return (
    <XStack flexWrap="wrap" alignItems="center" columnGap={SPACE_WIDTH * fontScale} zIndex={1}>
      <Text variant="meta">{prefix}</Text>
      {links.map(({ name, creatorId }, index) => (
        <Fragment key={creatorId}>
          {index > 0 && <Text variant="meta">and</Text>}
          <Pressable
            hasText
            role="link"
            feedback="opacity"
            style={LINK_STYLE}
            onPress={() => navigation.navigate('Creator', { creatorId })}
          >
            <Text variant="meta" font="semibold" color="accent">
              {name}
            </Text>
          </Pressable>
        </Fragment>
      ))}
      {otherCount > 0 && <Text variant="meta">and {formatCount(otherCount, 'other')}</Text>}
    </XStack>
  );
}
