import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackdropCard } from '@/components/ui/backdrop-card';
import { Chip } from '@/components/ui/chip';
import { RowCard } from '@/components/ui/row-card';
import { useDateContext } from '@/hooks/use-clock';
import { useIsWide } from '@/hooks/use-layout';
import type { UpNextEntry } from '@/lib/api/generated';
import { joinDetails } from '@/lib/format/text';
import {
  formatEntryBadge,
  formatEntryFacts,
  formatNextStep,
  listPeopleNotes,
} from '@/lib/format/up-next';

import { EntryCheck } from './entry-check';
import { EntryDetails } from './entry-details';
import { EntryThumbnail } from './entry-thumbnail';

const WIDE_CARD_HEIGHT = 280;

interface EntryCardProps {
  entry: UpNextEntry;
  onMark: () => void;
  onOpenActions: (entry: UpNextEntry) => void;
}

export function FeaturedEntry({ entry, onMark, onOpenActions }: EntryCardProps): ReactElement {
  const navigation = useNavigation();
  const { item, serviceName } = entry;
  const badge = formatEntryBadge(entry);
  const facts = formatEntryFacts(entry, useDateContext());

  return (
    <BackdropCard
      artwork={item}
      title={item.title}
      chip={badge && <Chip label={badge} tone="accent" />}
      details={[
        formatNextStep(entry),
        joinDetails(facts, item.category === 'tv' && serviceName),
        joinDetails(...listPeopleNotes(entry).map(({ text }) => text)),
      ]}
      minHeight={useIsWide() ? WIDE_CARD_HEIGHT : undefined}
      control={<EntryCheck entry={entry} variant="artwork" onMark={onMark} />}
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
      onLongPress={() => onOpenActions(entry)}
    />
  );
}

export function EntryRow({ entry, onMark, onOpenActions }: EntryCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <RowCard
      title={entry.item.title}
      leading={<EntryThumbnail entry={entry} />}
      control={<EntryCheck entry={entry} onMark={onMark} />}
      onPress={() => navigation.navigate('Item', { itemId: entry.item.id })}
      onLongPress={() => onOpenActions(entry)}
    >
      <EntryDetails entry={entry} />
    </RowCard>
  );
}
