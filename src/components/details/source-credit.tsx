import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useOpenUrl } from '@/hooks/use-open-url';

const PROVIDER_NAMES: Partial<Record<string, string>> = {
  tvmaze: 'TVmaze',
  tmdb: 'TMDB',
  openlibrary: 'Open Library',
  googlebooks: 'Google Books',
  musicbrainz: 'MusicBrainz',
  igdb: 'IGDB',
  ticketmaster: 'Ticketmaster',
};

interface SourceCreditProps {
  provider: string;
  sourceUrl: string;
}

export function SourceCredit({ provider, sourceUrl }: SourceCreditProps): ReactElement {
  const openUrl = useOpenUrl();
  const providerName = PROVIDER_NAMES[provider];
  return (
    <View alignItems="center" paddingTop="md">
      <Button
        variant="plain"
        size="small"
        icon="externalLink"
        label={providerName ? `Details from ${providerName}` : 'View the source'}
        onPress={() => openUrl(sourceUrl)}
      />
    </View>
  );
}
