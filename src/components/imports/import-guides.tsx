import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icons/icon';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';
import { SettingsRow } from '@/components/ui/settings-row';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { ImportSource } from '@/lib/api/generated';
import { IMPORT_SOURCE_NAMES } from '@/lib/format/imports';

const GUIDES: { source: ImportSource; icon: IconName; text: string; url?: string }[] = [
  {
    source: 'tvtime',
    icon: 'tv',
    text: 'Use the ZIP you saved before TV Time closed, or the CSV files in it.',
  },
  {
    source: 'trakt',
    icon: 'tv',
    text: 'Open Settings, then Data, and export your data. Use the whole ZIP.',
    url: 'https://trakt.tv/settings/data',
  },
  {
    source: 'imdb',
    icon: 'movie',
    text: 'Open your watchlist or ratings and choose Export. You can bring both.',
    url: 'https://www.imdb.com/list/watchlist',
  },
  {
    source: 'letterboxd',
    icon: 'movie',
    text: 'Open Settings, then Data, then Export your data. Use the whole ZIP.',
    url: 'https://letterboxd.com/settings/data/',
  },
  {
    source: 'goodreads',
    icon: 'book',
    text: 'Open My Books, then Import and export, then Export Library.',
    url: 'https://www.goodreads.com/review/import',
  },
  {
    source: 'storygraph',
    icon: 'book',
    text: 'Open Manage Account, then Export StoryGraph Library.',
    url: 'https://app.thestorygraph.com/user-export',
  },
  {
    source: 'morrow',
    icon: 'brief',
    text: 'In your other account, open Settings, then Export my data.',
  },
];

export function ImportGuides(): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <>
      <SectionHeader
        title="Get your file"
        description="Morrow reads your titles and dates, and doesn’t keep the file."
      />
      <RowGroup>
        {GUIDES.map(({ source, icon, text, url }) => (
          <SettingsRow
            key={source}
            icon={icon}
            label={IMPORT_SOURCE_NAMES[source]}
            description={text}
            trailing={url ? <Icon name="externalLink" size={14} color="textMuted" /> : null}
            onPress={url ? () => openUrl(url) : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
