import type { ReactElement } from 'react';

import { MarkScopeProvider } from '@/components/viewing-groups/mark-scope-provider';
import { formatList, joinDetails } from '@/lib/format/text';

import { EarlierEpisodesCard } from './earlier-episodes-card';
import { QuestionCard } from './question-card';
import { useEarlierEpisodesOffer } from './use-earlier-episodes-offer';
import { useAnswerWatchPrompt, useOpenWatchPrompt } from './use-watch-prompt';

const MAX_NAME_COUNT = 3;

export function WatchPromptCard(): ReactElement | null {
  const prompt = useOpenWatchPrompt();
  const answerPrompt = useAnswerWatchPrompt();
  const offer = useEarlierEpisodesOffer();
  if (offer) {
    return (
      <MarkScopeProvider coViewers={offer.show.coViewers}>
        <EarlierEpisodesCard offer={offer} />
      </MarkScopeProvider>
    );
  }
  if (!prompt) return null;

  const { alert, item, coViewers } = prompt;
  const names = coViewers.map((person) => person.displayName);
  const detail =
    names.length > 0 ? `also marks it for ${formatList(names, MAX_NAME_COUNT)}` : item.subtitle;
  return (
    <QuestionCard
      item={item}
      question={alert.title}
      detail={joinDetails(alert.body, detail)}
      declineAction={{ label: 'Not Yet', onPress: () => answerPrompt(prompt, false) }}
      acceptAction={{ label: 'Yes', onPress: () => answerPrompt(prompt, true) }}
    />
  );
}
