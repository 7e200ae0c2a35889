import { View } from '@tamagui/core';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icons/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';
import { SettingsRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { CatalogLink, Category, LinkKind } from '@/lib/api/generated';
import { joinDetails } from '@/lib/format/text';
import { RADIUS, SIZE } from '@/lib/theme/metrics';

export const LINK_HEADINGS: Record<Category, { label: string; icon: IconName }> = {
  tv: { label: 'Where to watch', icon: 'play' },
  movie: { label: 'Where to watch', icon: 'play' },
  book: { label: 'Where to buy', icon: 'shop' },
  music: { label: 'Where to listen', icon: 'headphones' },
  game: { label: 'Where to buy', icon: 'shop' },
  event: { label: 'Tickets', icon: 'event' },
};

const LINK_KINDS: Record<LinkKind, { label: string; icon: IconName }> = {
  stream: { label: 'Stream', icon: 'play' },
  rent: { label: 'Rent', icon: 'clock' },
  buy: { label: 'Buy', icon: 'shop' },
  listen: { label: 'Listen', icon: 'headphones' },
  read: { label: 'Read', icon: 'book' },
  tickets: { label: 'Tickets', icon: 'event' },
  website: { label: 'Website', icon: 'globe' },
};

const LOGO_STYLE = { width: SIZE.sm, height: SIZE.sm, borderRadius: RADIUS.lg };

interface LinkRowsProps {
  links: CatalogLink[];
}

export function LinkRows({ links }: LinkRowsProps): ReactElement {
  const openUrl = useOpenUrl();
  // TMDB's terms require this credit wherever its watch providers appear.
  const hasJustWatchData = links.some(
    (link) => link.provider === 'tmdb' && link.kind !== 'website',
  );

  return (
    <View>
      {links.map(({ kind, name, url, logoUrl, isSubscribed, isOffersPage }) => (
        <SettingsRow
          key={`${kind}:${name}:${url}`}
          label={name}
          description={joinDetails(
            LINK_KINDS[kind].label,
            isSubscribed && 'You have it',
            isOffersPage && 'via TMDB',
          )}
          leading={
            logoUrl ? (
              <Image source={logoUrl} style={LOGO_STYLE} />
            ) : (
              <IconCircle icon={LINK_KINDS[kind].icon} color="accent" />
            )
          }
          trailing={<Icon name="externalLink" size={16} color="textMuted" />}
          onPress={() => openUrl(url)}
        />
      ))}
      {hasJustWatchData && (
        <View paddingVertical="sm">
          <Text variant="meta">Availability from JustWatch</Text>
        </View>
      )}
    </View>
  );
}

interface LinksSectionProps extends LinkRowsProps {
  category: Category;
}

export const LinksSection = memo(function LinksSection({
  category,
  links,
}: LinksSectionProps): ReactElement | null {
  if (links.length === 0) return null;
  return (
    <>
      <SectionHeader title={LINK_HEADINGS[category].label} />
      <RowGroup>
        <LinkRows links={links} />
      </RowGroup>
    </>
  );
});
