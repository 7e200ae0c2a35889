import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PosterRail } from '@/components/items/poster-rail';
import { Avatar } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/panel';
import { Pressable } from '@/components/ui/pressable';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import type { ItemCredit } from '@/lib/api/generated';

import { ItemCreditRow } from './item-credit-row';

const RAIL_CREDIT_COUNT = 10;
const PORTRAIT_SIZE = 64;
const TILE_WIDTH = 78;
interface CreditTileProps {
  credit: ItemCredit;
}

function CreditTile({
  credit: { name, roles, imageUrl, creatorId },
}: CreditTileProps): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <Pressable
      accessibilityLabel={[name, ...roles].join(', ')}
      disabled={!creatorId}
      onPress={creatorId ? () => navigation.navigate('Creator', { creatorId }) : undefined}
      style={{ width: TILE_WIDTH * fontScale, justifyContent: 'flex-start', gap: 1 }}
    >
      <View style={{ alignItems: 'center', paddingBottom: 5 }}>
        <Avatar name={name} imageUrl={imageUrl} size={PORTRAIT_SIZE} initialCount={2} />
      </View>
      <Text variant="caption" font="semibold" textAlign="center" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="caption" font="regular" color="textMuted" textAlign="center" numberOfLines={2}>
        {roles.join(', ')}
      </Text>
    </Pressable>
  );
}

interface CreditsSectionProps {
  credits: ItemCredit[];
  onShowAll: () => void;
}

/** The first of the crew and the cast, or for an item that credits no people its studios. */
export const CreditsSection = memo(function CreditsSection({
  credits,
  onShowAll,
}: CreditsSectionProps): ReactElement | null {
  if (credits.length === 0) return null;

  const crew = credits.filter(({ kind }) => kind === 'crew');
  const cast = credits.filter(({ kind }) => kind === 'cast');
  const people = [...crew.slice(0, 1), ...cast, ...crew.slice(1)];
  if (people.length === 0) {
    return (
      <>
        <SectionHeader title={credits.length > 1 ? 'Studios' : 'Studio'} />
        <RowGroup>
          {credits.map((credit) => (
            <ItemCreditRow key={credit.name} credit={credit} />
          ))}
        </RowGroup>
      </>
    );
  }
  return (
    <>
      <SectionHeader title="Cast and crew" action={{ label: 'All', onPress: onShowAll }} />
      <PosterRail
        items={people.slice(0, RAIL_CREDIT_COUNT)}
        getKey={({ kind, name }) => `${kind}:${name}`}
        renderItem={(credit) => <CreditTile credit={credit} />}
      />
    </>
  );
});
