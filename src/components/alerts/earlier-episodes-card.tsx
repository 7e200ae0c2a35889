import type { ReactElement } from 'react';

import { useMarkEpisodes } from '@/hooks/use-mark-episodes';
import { formatCount } from '@/lib/format/text';

import { QuestionCard } from './question-card';
import type { EarlierEpisodesOffer } from './use-earlier-episodes-offer';

interface EarlierEpisodesCardProps {
  offer: EarlierEpisodesOffer;
}

export function EarlierEpisodesCard({
  offer: { show, episodes, close },
}: EarlierEpisodesCardProps): ReactElement {
  const markEpisodes = useMarkEpisodes(show);
  return (
    <QuestionCard
      item={show}
      question={`Mark ${formatCount(episodes.length, 'earlier episode')} too?`}
      detail={show.title}
      declineAction={{ label: 'No', onPress: close }}
      acceptAction={{ label: 'Mark', onPress: () => markEpisodes(episodes, true) }}
    />
  );
}
