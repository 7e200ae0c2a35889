import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PosterRail } from '@/components/items/poster-rail';
import { Avatar } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/panel';
import { Pressable } from '@/components/ui/pressable';
import { SectionHeader } from '@/components/ui/section-header';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { CreditKind, ItemCredit, ItemDetails } from '@/lib/api/generated';

const RAIL_CREDIT_COUNT = 10;
const PORTRAIT_SIZE = 64;
const TILE_WIDTH = 78;
const KIND_HEADINGS: [CreditKind, string][] = [
  ['cast', 'Cast'],
  ['crew', 'Crew'],
  ['studio', 'Studios'],
];

function filterCredits(credits: ItemCredit[], kind: CreditKind): ItemCredit[] {
  return credits.filter((credit) => credit.kind === kind);
}

interface CreditProps {
  credit: ItemCredit;
}

function CreditTile({ credit: { name, roles, imageUrl, creatorId } }: CreditProps): ReactElement {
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

interface CreditRowProps extends CreditProps {
  /** Called before the creator's page opens. */
  onLeave?: () => void;
}

function CreditRow({ credit, onLeave }: CreditRowProps): ReactElement {
  const navigation = useNavigation();
  const { kind, name, roles, imageUrl, creatorId } = credit;
  // A studio's image is a wide logo, which a circle would crop.
  const portraitUrl = kind === 'studio' ? null : imageUrl;

  function openCreator(id: string): void {
    onLeave?.();
    navigation.navigate('Creator', { creatorId: id });
  }

  return (
    <SettingsRow
      leading={<Avatar name={name} imageUrl={portraitUrl} initialCount={2} />}
      label={name}
      description={roles.join(', ')}
      onPress={creatorId ? () => openCreator(creatorId) : undefined}
    />
  );
}

interface CreditsSectionProps {
  credits: ItemCredit[];
  onShowAll: () => void;
}

/** The first of the crew and the cast, or for an item that credits no people its studios. */
export function CreditsSection({ credits, onShowAll }: CreditsSectionProps): ReactElement | null {
  if (credits.length === 0) return null;

  const crew = filterCredits(credits, 'crew');
  const people = [...crew.slice(0, 1), ...filterCredits(credits, 'cast'), ...crew.slice(1)];
  if (people.length === 0) {
    return (
      <>
        <SectionHeader title={credits.length > 1 ? 'Studios' : 'Studio'} />
        <RowGroup>
          {credits.map((credit) => (
            <CreditRow key={credit.name} credit={credit} />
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
}

interface CreditsSheetProps {
  item: ItemDetails;
  isOpen: boolean;
  onClose: () => void;
}

export function CreditsSheet({ item, isOpen, onClose }: CreditsSheetProps): ReactElement {
  const groups = KIND_HEADINGS.map(([kind, heading]) => ({
    heading,
    credits: filterCredits(item.credits, kind),
  })).filter(({ credits }) => credits.length > 0);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Cast and crew" description={item.title}>
      {groups.map(({ heading, credits }) => (
        <View key={heading}>
          <Text variant="label" color="textMuted" role="heading">
            {heading}
          </Text>
          {credits.map((credit) => (
            <CreditRow key={credit.name} credit={credit} onLeave={onClose} />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
